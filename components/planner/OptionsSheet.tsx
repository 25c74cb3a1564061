import {useState} from 'react';
import {TURN_RULES} from '../../models/dive-options';
import {isInRange, RANGES} from '../../models/limits';
import {useDivers} from '../../state/library';
import {
  EndLimitField,
  GradientPairs,
  SacFields,
} from '../divereditor/PersonalFields';
import {Choice} from '../generic/Choice';
import {useLocale} from '../generic/locale';
import {NumberFields} from '../generic/NumberFields';
import {Text} from '../generic/Text';
import {diverName} from '../plan/names';
import {LimitFields, RateFields, WaterChoice} from '../settings/DefaultFields';
import type {Editing} from './editing';
import {LiveSheet, type LiveSheetProps} from './LiveSheet';
import {StopOptions} from './StopOptions';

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
