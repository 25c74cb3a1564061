import {StyleSheet, View} from 'react-native';
import {Icon} from '../../assets/icons';
import {partsOf} from '../../format';
import {useDivers} from '../../state/library';
import {usePlannedDive} from '../../state/open-dive';
import {layout} from '../../stylesheets/layout';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {type StatusText, statusText} from './status-text';

export const useStatus = (member: number): StatusText =>
  statusText(useLocale(), useDivers(), usePlannedDive(), member);

/** The answer in two lines, for a view with `statusStyles.status`. */
export const Status = ({figure, meaning, kind, title}: StatusText) => {
  const {number, unit} = partsOf(figure);
  return (
    <>
      <Text kind="caption" tone="muted" style={layout.shrink}>
        <Text kind="figure">{number}</Text>
        {` ${unit} ${meaning}`}
      </Text>
      <View style={statusStyles.verdict}>
        <Icon name={kind === 'good' ? 'check' : kind} tone={kind} size={16} />
        <Text kind="caption" bold tone={kind} style={layout.shrink}>
          {title}
        </Text>
      </View>
    </>
  );
};

export const statusStyles = StyleSheet.create({
  verdict: {flexDirection: 'row', gap: 4},
  status: {
    flexGrow: 8,
    flexShrink: 1,
    flexBasis: 136,
    minHeight: 48,
    justifyContent: 'center',
  },
});
