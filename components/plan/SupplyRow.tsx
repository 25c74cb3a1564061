import {memo} from 'react';
import {View} from 'react-native';
import {CylinderPicture} from '../../assets/CylinderPicture';
import type {CylinderUse, Segment} from '../../engine';
import {layout} from '../../stylesheets/layout';
import {Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Meter} from '../generic/Meter';
import {Text} from '../generic/Text';
import {cylinderName, gasName, gasTone} from './gas-names';
import {depthName} from './names';

/** One cylinder: its use against what is available, and its gauge pressures. */
export const SupplyRow = memo(
  ({supply, segments}: {supply: CylinderUse; segments: Segment[]}) => {
    const locale = useLocale();
    const {t, f} = locale;
    const {gas, usedL, availableL, startBar, endBar, minimum, turnBar} = supply;
    const tone = gasTone(gas);
    return (
      <View style={layout.row} accessible>
        <CylinderPicture tone={tone} volumeL={supply.cylinder.volumeL} />
        <View style={[layout.fill, layout.tightStack]}>
          <Text bold>
            {gasName(locale, gas)}
            <Text kind="small" tone="muted">
              {`  ${cylinderName(locale, supply.cylinder)}`}
            </Text>
          </Text>
          <Meter
            share={usedL / availableL}
            tone={usedL > availableL ? 'danger' : tone}
          />
          <View style={layout.pairs}>
            <Pair label={t('supply.uses')} value={f.gasUsed(usedL)} />
            <Pair label={t('supply.available')} value={f.gasLeft(availableL)} />
          </View>
          <View style={layout.pairs}>
            <Pair label={t('supply.start')} value={f.pressure(startBar)} />
            {turnBar !== null && (
              <Pair
                label={t('supply.turn')}
                value={f.pressureNeeded(turnBar)}
              />
            )}
            <Pair label={t('supply.end')} value={f.pressureLeft(endBar)} />
          </View>
          {minimum && (
            <View style={layout.pairs}>
              <Pair
                label={t('supply.minimum')}
                value={f.pressureNeeded(minimum.neededBar)}
              />
              <Pair
                label={t('supply.leaving', {
                  depth: depthName(locale, segments, minimum.depthM),
                })}
                value={f.pressureLeft(minimum.plannedBar)}
              />
            </View>
          )}
        </View>
      </View>
    );
  },
);
