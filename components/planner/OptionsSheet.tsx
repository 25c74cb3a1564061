import {useState} from 'react';
import {View} from 'react-native';
import {withStopsIn} from '../../engine';
import {roundDepthM, UNIT_SYSTEMS} from '../../format/units';
import {TURN_RULES} from '../../models/dive-options';
import {isInRange, RANGES} from '../../models/limits';
import {profileProblems} from '../../models/rules';
import {useDivers} from '../../state/library';
import {
  EndLimitField,
  GradientPairs,
  SacFields,
} from '../divereditor/PersonalFields';
import {Choice} from '../generic/Choice';
import {Fields} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {NumberFields} from '../generic/NumberFields';
import {OptionalNumbers} from '../generic/OptionalNumbers';
import {Text} from '../generic/Text';
import {diverName} from '../plan/names';
import {stopStepName} from '../plan/option-pairs';
import {
  LastStopChoice,
  LimitFields,
  RateFields,
  WaterChoice,
} from '../settings/DefaultFields';
import type {Editing} from './editing';
import {LiveSheet, type LiveSheetProps} from './LiveSheet';

const StopOptions = ({dive, edit, changeOptions: change}: Editing) => {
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

const GasOptions = ({
  dive: {options},
  kit,
  changeOptions,
  changeKit,
}: Editing) => {
  const {t} = useLocale();
  return (
    <>
      <Text kind="heading">{t('table.gas')}</Text>
      <SacFields value={kit} onChange={changeKit} />
      <LimitFields value={options} onChange={changeOptions} />
      <EndLimitField value={kit} onChange={changeKit} />
      <Choice
        label={t('options.turnRule')}
        options={TURN_RULES.map(value => ({
          value,
          label: t(`options.${value}`),
        }))}
        value={options.turnRule}
        onChange={turnRule => changeOptions({turnRule})}
      />
      <NumberFields
        ranges={{
          stressFactor: RANGES.stressFactor,
          problemMin: RANGES.problemMin,
        }}
        value={options}
        onChange={changeOptions}
      />
      <Text kind="small" tone="muted">
        {t('options.emergency')}
      </Text>
    </>
  );
};

export const OptionsSheet = (props: LiveSheetProps) => {
  const {editing} = props;
  const {dive, kit, changeOptions, changeKit} = editing;
  const {options} = dive;
  const locale = useLocale();
  const {t} = locale;
  const divers = useDivers();
  // These belong to the what-ifs, which do not open while the dive is invalid.
  const [hadWrongSteps] = useState(
    !isInRange(options.whatIfMin, RANGES.extraMin) ||
      !isInRange(options.whatIfDepthM, RANGES.extraDepthM),
  );
  return (
    <LiveSheet title={t('options.title')} {...props}>
      {dive.team.length > 1 && (
        <Text kind="small" tone="muted">
          {t('options.whose', {name: diverName(locale, divers, kit.diverId)})}
        </Text>
      )}
      {hadWrongSteps && (
        <NumberFields
          ranges={{
            whatIfMin: RANGES.extraMin,
            whatIfDepthM: RANGES.extraDepthM,
          }}
          value={options}
          onChange={changeOptions}
        />
      )}
      <GradientPairs value={kit} onChange={changeKit} />
      <WaterChoice value={options} onChange={changeOptions} />
      <RateFields value={options} onChange={changeOptions} />
      <StopOptions {...editing} />
      <GasOptions {...editing} />
    </LiveSheet>
  );
};
