import {StyleSheet, View} from 'react-native';
import {CylinderPicture} from '../../assets/CylinderPicture';
import {Icon} from '../../assets/icons';
import {type CarriedGas, isValidGas} from '../../models/gas';
import {layout, useRules} from '../../stylesheets/layout';
import {GAP} from '../../stylesheets/metrics';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {filledName, gasName, gasTone} from '../plan/gas-names';

interface Props {
  gas: CarriedGas;
  /** What it is for. */
  note?: string;
  onPress(): void;
}

/** A gas with its cylinders. A tap opens its editor. */
export const GasRow = ({gas, note, onPress}: Props) => {
  const locale = useLocale();
  const rules = useRules();
  const [{volumeL, rig}] = gas.cylinders;
  return (
    <Touchable style={[layout.row, styles.row, rules.above]} onPress={onPress}>
      <CylinderPicture tone={gasTone(gas)} volumeL={volumeL} rig={rig} />
      <View style={layout.fill}>
        <Text bold>
          {gasName(locale, gas)}
          {note !== undefined && (
            <Text kind="small" tone="label">{`  ${note}`}</Text>
          )}
        </Text>
        {isValidGas(gas) ? (
          <Text kind="small">
            {gas.cylinders.map(each => filledName(locale, each)).join('\n')}
          </Text>
        ) : (
          <Flag kind="danger" title={locale.t('plan.checkInput')} />
        )}
      </View>
      <Icon name="forward" tone="muted" size={14} />
    </Touchable>
  );
};

const styles = StyleSheet.create({row: {gap: GAP, paddingVertical: 6}});
