import {useCallback, useState} from 'react';
import {View} from 'react-native';
import {
  bailoutOf,
  cautionsAdded,
  type PlannedDive,
  planOf,
  type PlanResult,
  stopsGained,
  type WhatIf,
  whatIfs,
} from '../../engine';
import type {DiveOptions} from '../../models/dive-options';
import {isInRange, RANGES} from '../../models/limits';
import {useDivers} from '../../state/library';
import {useDiveIds, useOpenPlan} from '../../state/open-dive';
import {Button} from '../generic/Button';
import {type Locale, useLocale} from '../generic/locale';
import {NumberFields} from '../generic/NumberFields';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import {wordWarning} from '../plan/warning-text';
import type {Editing} from '../planner/editing';
import {useRoutes} from '../routes';
import {Answer} from './Answer';
import {caseName, titleFor} from './case-text';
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

/** What a case costs that is no danger: new stops, and cautions that the plan has not. */
const cautionTitles = (
  locale: Locale,
  before: PlanResult,
  after: PlanResult,
) => {
  const gain = stopsGained(before, after);
  const titles = cautionsAdded(before, after)
    .filter(({code}) => code !== gain)
    .map(caution => wordWarning(locale, caution).title);
  return [
    ...(gain ? [locale.t(`whatIf.gains.${gain}`)] : []),
    ...new Set(titles),
  ];
};

const Cases = ({base, member, cases}: CasesProps) => {
  const locale = useLocale();
  const divers = useDivers();
  return (
    <View>
      {cases.map((each, index) => {
        const {variation, tripDive} = each;
        const isBailout = variation.kind === 'bailoutLost';
        return (
          <CaseRow
            key={index}
            name={caseName(locale, divers, base.dive, member, each)}
            tripDive={tripDive}
            member={member}
            isBailout={isBailout}
            baseMin={
              (isBailout ? bailoutOf : planOf)(base, member)?.totalRunTimeMin
            }
            cautions={
              tripDive
                ? cautionTitles(
                    locale,
                    base.results[member],
                    tripDive.results[member],
                  )
                : []
            }
          />
        );
      })}
    </View>
  );
};

type Props = Editing & {onClose(): void};

export const WhatIfs = ({dive, member, changeOptions, onClose}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const divers = useDivers();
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
      title={titleFor(locale, t('whatIf.title'), divers, dive, member)}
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
