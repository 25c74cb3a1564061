import {View} from 'react-native';
import {withStopsIn} from '../../engine';
import {roundDepthM, UNIT_SYSTEMS} from '../../format/units';
import {RANGES} from '../../models/limits';
import {profileProblems} from '../../models/rules';
import {Choice} from '../generic/Choice';
import {Fields} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {NumberFields} from '../generic/NumberFields';
import {OptionalNumbers} from '../generic/OptionalNumbers';
import {Text} from '../generic/Text';
import {stopStepName} from '../plan/option-pairs';
import {LastStopChoice} from '../settings/DefaultFields';
import type {Editing} from './editing';

export const StopOptions = ({dive, edit, changeOptions: change}: Editing) => {
  const locale = useLocale();
  const {t, f} = locale;
  const {options} = dive;
  const {decoAscentRate} = options;
  return (
    <>
      <Text kind="heading">{t('options.stops')}</Text>
      <Fields>
        <LastStopChoice
          units={options.units}
          value={options.lastStopM}
          onChange={change}
        />
        <Choice
          label={t('options.stopStep')}
          options={UNIT_SYSTEMS.map(value => ({
            value,
            label: stopStepName(locale, value),
          }))}
          value={options.units}
          onChange={units => edit(each => withStopsIn(each, units))}
        />
      </Fields>
      <View>
        <OptionalNumbers
          label={t('options.safetyStop')}
          ranges={{depthM: RANGES.safetyStopM, timeMin: RANGES.safetyStopMin}}
          initial={{depthM: roundDepthM(f.units, 5, 15), timeMin: 3}}
          value={options.safetyStop}
          onChange={safetyStop => change({safetyStop})}
        />
        <OptionalNumbers
          label={t('options.slowerAscent')}
          ranges={{decoAscentRate: RANGES.rate}}
          initial={{decoAscentRate: roundDepthM(f.units, 3, 10)}}
          value={decoAscentRate === null ? null : {decoAscentRate}}
          problems={profileProblems(dive)}
          onChange={rate => change(rate ?? {decoAscentRate: null})}
        />
        <OptionalNumbers
          label={t('options.oxygenBreaks')}
          ranges={{onMin: RANGES.oxygenOnMin, offMin: RANGES.oxygenOffMin}}
          initial={{onMin: 12, offMin: 6}}
          value={options.oxygenBreaks}
          onChange={oxygenBreaks => change({oxygenBreaks})}
        />
      </View>
      <NumberFields
        ranges={{switchMin: RANGES.switchMin}}
        value={options}
        onChange={change}
      />
    </>
  );
};
