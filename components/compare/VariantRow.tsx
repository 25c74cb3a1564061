import {StyleSheet, View} from 'react-native';
import {layout, useRules} from '../../stylesheets/layout';
import {TARGET} from '../../stylesheets/metrics';
import {StrokeSample} from '../chart/OverlaidProfiles';
import {IconButton, TextButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';

interface Props {
  index: number;
  name: string;
  isInUse: boolean;
  onUse(): void;
  onRemove(): void;
}

/** A variant's line on the chart, all that differs in it, and what can be done with it. */
export const VariantRow = ({index, name, isInUse, onUse, onRemove}: Props) => {
  const rules = useRules();
  const {t} = useLocale();
  return (
    <View style={[layout.row, styles.row, rules.above]}>
      <StrokeSample index={index} />
      <Text kind="small" bold={isInUse} style={layout.fill}>
        {name}
      </Text>
      {isInUse ? (
        <Text kind="small" tone="muted">
          {t('compare.inUse')}
        </Text>
      ) : (
        <>
          <TextButton
            label={t('compare.use')}
            spoken={t('common.use', {value: name})}
            onPress={onUse}
          />
          <IconButton
            icon="close"
            tone="muted"
            label={t('compare.removeNamed', {name})}
            onPress={onRemove}
          />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({row: {minHeight: TARGET + 1}});
