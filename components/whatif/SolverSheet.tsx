import {useCallback, useState} from 'react';
import {View} from 'react-native';
import {
  longestBottomTime,
  type PlannedDive,
  shortestInterval,
  type Solutions,
} from '../../engine';
import {roundUp} from '../../format/rounding';
import type {Dive} from '../../models/dive';
import {isInRange, RANGES} from '../../models/limits';
import {isQuickPlan} from '../../models/quick-plan';
import {saveDive} from '../../state/edits/dives';
import {useDivers} from '../../state/library';
import {useEditDive, useOpenPlan} from '../../state/open-dive';
import {useTripsAndDives} from '../../state/open-trip';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {OptionalNumbers} from '../generic/OptionalNumbers';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import {warningsOf} from '../plan/team-warnings';
import {Answer} from './Answer';
import {SolutionRow} from './SolutionRow';
import type {SolverName} from './solver-text';

const SOLVERS = {longest: longestBottomTime, shortest: shortestInterval};

interface Props {
  solver: SolverName;
  member: number;
  onClose(): void;
}

const Answers = ({
  solutions: {noStops, withStops, standing},
  onClose,
  ...subject
}: Props & {solutions: Solutions; tripDive: PlannedDive}) => {
  const locale = useLocale();
  const {t} = locale;
  const divers = useDivers();
  const edit = useEditDive();
  const {solver, tripDive} = subject;
  const adopt = (dive: Dive, value: string) => {
    const label = t(`${solver}.title`);
    onClose();
    edit(() => dive, t('common.labelled', {label, value}));
  };
  // A quick plan starts now, so its interval only says how long to wait.
  const onUse =
    solver === 'shortest' && isQuickPlan(tripDive.dive) ? undefined : adopt;
  const isNoLonger =
    solver === 'longest' &&
    noStops.dive &&
    withStops?.minutes === noStops.minutes;
  const dangers = warningsOf(
    locale,
    divers,
    tripDive.results.map((result, i) => ({...result, warnings: standing[i]})),
    'danger',
  );
  return (
    <>
      {dangers.map(({title}, index) => (
        <Note
          key={index}
          kind="danger"
          title={title}
          text={t('solver.standing')}
        />
      ))}
      <View>
        <SolutionRow
          {...subject}
          name="noStops"
          solution={noStops}
          none={t(`${solver}.none`)}
          onUse={onUse}
        />
        {withStops && (
          <SolutionRow
            {...subject}
            name="withStops"
            solution={
              isNoLonger ? {...withStops, minutes: null, dive: null} : withStops
            }
            none={t(isNoLonger ? 'longest.noLonger' : `${solver}.none`)}
            onUse={onUse}
          />
        )}
      </View>
    </>
  );
};

/** A solver's answers without stops and with, under an optional cap on the run time. */
export const SolverSheet = (props: Props) => {
  const {solver, member, onClose} = props;
  const {t} = useLocale();
  const library = useTripsAndDives();
  const {tripDive: open, plan} = useOpenPlan(member);
  const [cap, setCap] = useState<{runTimeCapMin: number} | null>(null);
  const question = useCallback(
    (tripDive: PlannedDive) => {
      const position = {afterDiveId: tripDive.previous?.id};
      const save = (dive: Dive) => saveDive(dive, position)(library);
      return SOLVERS[solver](tripDive, {
        ...cap,
        save: isQuickPlan(tripDive.dive) ? undefined : save,
      });
    },
    [solver, cap, library],
  );
  const isValid = !cap || isInRange(cap.runTimeCapMin, RANGES.runTimeCapMin);
  const hasLevels = solver === 'longest' && open && open.dive.levels.length > 1;
  return (
    <Sheet title={t(`${solver}.title`)} onClose={onClose}>
      <Text kind="small" tone="muted">
        {t(`${solver}.about`) +
          (hasLevels ? ` ${t('longest.aboutLevels')}` : '')}
      </Text>
      <OptionalNumbers
        label={t(`${solver}.cap`)}
        ranges={{runTimeCapMin: RANGES.runTimeCapMin}}
        initial={{runTimeCapMin: roundUp(plan?.totalRunTimeMin ?? 60)}}
        value={cap}
        onChange={setCap}
      />
      <Answer question={isValid ? question : null}>
        {(solutions, tripDive) => (
          <Answers {...props} solutions={solutions} tripDive={tripDive} />
        )}
      </Answer>
    </Sheet>
  );
};
