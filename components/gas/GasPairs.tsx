import {View} from 'react-native';
import type {CarriedGas} from '../../models/gas';
import {layout} from '../../stylesheets/layout';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {cylinderSizes, fractionsName, gasTone} from '../plan/gas-names';

/** Each mix in its colour, beside the size of its cylinders. */
export const GasPairs = ({gases}: {gases: CarriedGas[]}) => {
  const locale = useLocale();
  return (
    <View style={layout.pairs}>
      {gases.map(gas => (
        <Text key={gas.id} kind="small" style={layout.shrink}>
          <Text kind="small" bold tone={gasTone(gas)}>
            {fractionsName(locale, gas)}
          </Text>
          {` ${cylinderSizes(locale, gas.cylinders)}`}
        </Text>
      ))}
    </View>
  );
};
