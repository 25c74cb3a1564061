import {StyleSheet, View} from 'react-native';
import {CylinderPicture} from '../../assets/CylinderPicture';
import {Icon} from '../../assets/icons';
import type {Contents} from '../../engine';
import {roundDown, roundNearest} from '../../format/rounding';
import {toStored} from '../../format/units';
import {layout, useRules} from '../../stylesheets/layout';
import {GAP} from '../../stylesheets/metrics';
import {Amount, Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {gasTone} from '../plan/gas-names';
import {useRoutes} from '../routes';
import type {FillLine} from './fill-line';

/** One cylinder. It opens the blender with the figures that it shows. */
export const FillRow = ({line}: {line: FillLine}) => {
  const rules = useRules();
  const routes = useRoutes();
  const {t, f} = useLocale();
  const {cylinder, wanted, left} = line.fill;
  const asShown = ({mix, bar}: Contents, round: typeof roundDown) => ({
    mix,
    bar: toStored('pressure', f.units, f.shown('pressure', bar, round)),
  });
  return (
    <Touchable
      accessibilityHint={t('blender.open')}
      style={[layout.row, styles.row, rules.below]}
      onPress={() =>
        routes.navigate('Blender', {
          start: left ? asShown(left, roundDown) : undefined,
          wanted: asShown(wanted, roundNearest),
        })
      }>
      <CylinderPicture
        tone={gasTone(wanted.mix)}
        volumeL={cylinder.volumeL}
        rig={cylinder.rig}
      />
      <View style={layout.fill}>
        <View style={[layout.row, layout.top]}>
          <Text bold style={layout.fill}>
            {line.gas}
            <Text kind="small" tone="muted">{` ${line.size}`}</Text>
          </Text>
          <Amount>{line.pressure}</Amount>
        </View>
        {line.problem ? (
          <Flag kind="danger" title={line.problem} />
        ) : (
          <Pair label={t('fills.least')} value={line.least} />
        )}
        {line.left !== '' && (
          <Text kind="caption" tone="muted">
            {line.left}
          </Text>
        )}
      </View>
      <Icon name="forward" tone="muted" size={14} />
    </Touchable>
  );
};

const styles = StyleSheet.create({row: {gap: GAP, paddingVertical: 6}});
