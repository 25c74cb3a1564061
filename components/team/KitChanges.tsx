import {View} from 'react-native';
import {Icon} from '../../assets/icons';
import {layout} from '../../stylesheets/layout';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import type {KitChange} from './kit-changes';

export const KitChanges = ({changes}: {changes: KitChange[]}) => {
  const {t} = useLocale();
  return (
    <View style={layout.tightStack}>
      {changes.map(({label, from, to}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={t('refill.change', {label, from, to})}
          style={[layout.pairs, layout.middle]}>
          <Text kind="small" tone="label" style={layout.shrink}>
            {label}
          </Text>
          <Text kind="small" tone="muted" style={layout.shrink}>
            {from}
          </Text>
          <View style={[layout.row, layout.shrink]}>
            <Icon name="arrowRight" tone="muted" size={14} />
            <Text kind="small" bold style={layout.shrink}>
              {to}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
};
