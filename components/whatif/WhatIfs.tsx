import {useCallback, useState} from 'react';
import {View} from 'react-native';
import {
  bailoutOf,
  type PlannedDive,
  planOf,
  stopsGained,
  type WhatIf,
  whatIfs,
} from '../../engine';
import type {DiveOptions} from '../../models/dive-options';
import {isInRange, RANGES} from '../../models/limits';
import {useDiveIds, useOpenPlan} from '../../state/open-dive';
import {Button} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {NumberFields} from '../generic/NumberFields';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import {variationName} from '../plan/what-if-text';
import type {Editing} from '../planner/editing';
import {useRoutes} from '../routes';
import {Answer} from './Answer';
import {CaseRow} from './CaseRow';

const EXTRA_RANGES = {
  whatIfMin: RANGES.extraMin,
  whatIfDepthM: RANGES.extraDepthM,
};

type Extras = Pick<DiveOptions, keyof typeof EXTRA_RANGES>;

export const areValidExtras = ({whatIfMin, whatIfDepthM}: Extras) =>
  isInRange(whatIfMin, EXTRA_RANGES.whatIfMin) &&
  isInRange(whatIfDepthM, EXTRA_RANGES.whatIfDepthM);

interface CasesProps {
  base: PlannedDive;
  member: number;
  cases: WhatIf[];
}

const Cases = ({base, member, cases}: CasesProps) => {
  const locale = useLocale();
  return (
    <View>
      {cases.map(({variation, tripDive}, index) => {
        const gain =
          tripDive &&
          stopsGained(base.results[member], tripDive.results[member]);
        const isBailout = variation.kind === 'bailoutLost';
        return (
          <CaseRow
            key={index}
            name={variationName(locale, base.dive, variation)}
            tripDive={tripDive}
            member={member}
            isBailout={isBailout}
            baseMin={
              (isBailout ? bailoutOf : planOf)(base, member)?.totalRunTimeMin
            }
            caution={gain ? locale.t(`whatIf.gains.${gain}`) : undefined}
          />
        );
      })}
    </View>
  );
};

type Props = Editing & {onClose(): void};

export const WhatIfs = ({dive, member, changeOptions, onClose}: Props) => {
  const {t} = useLocale();
  const navigation = useRoutes();
  const ids = useDiveIds();
  const {plan} = useOpenPlan(member);
  const {whatIfMin, whatIfDepthM, sharedSchedule} = dive.options;
  // The dive gets only valid entries, since closing the sheet would hide an error.
  const [extras, setExtras] = useState({whatIfMin, whatIfDepthM});
  const changeExtras = (change: Partial<Extras>) => {
    const next = {...extras, ...change};
    setExtras(next);
    if (areValidExtras(next)) {
      changeOptions(next);
    }
  };
  const question = useCallback(
    (tripDive: PlannedDive) => whatIfs(tripDive, member),
    [member],
  );
  const openSlate = () => {
    onClose();
    navigation.navigate('Share', {...ids, member, card: 'slate'});
  };
  const isValid = areValidExtras(extras);
  return (
    <Sheet
      title={t('whatIf.title')}
      onClose={onClose}
      footer={
        <Button
          look="primary"
          label={t('whatIf.openSlate')}
          disabled={!plan || !isValid}
          onPress={openSlate}
        />
      }>
      <NumberFields
        ranges={EXTRA_RANGES}
        value={extras}
        onChange={changeExtras}
      />
      <Answer question={isValid ? question : null}>
        {(cases, base) => <Cases base={base} member={member} cases={cases} />}
      </Answer>
      {sharedSchedule && dive.team.length > 1 && (
        <Text kind="small" tone="muted">
          {t('whatIf.forWhoever')}
        </Text>
      )}
    </Sheet>
  );
};
