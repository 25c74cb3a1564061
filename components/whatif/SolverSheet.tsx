import {useCallback, useState} from 'react';
import {
  longestBottomTime,
  type PlannedDive,
  shortestInterval,
} from '../../engine';
import {roundUp} from '../../format/rounding';
import type {Dive} from '../../models/dive';
import {isInRange, RANGES} from '../../models/limits';
import {isQuickPlan} from '../../models/quick-plan';
import {saveDive} from '../../state/edits/dives';
import {useOpenPlan} from '../../state/open-dive';
import {useTripsAndDives} from '../../state/open-trip';
import {useLocale} from '../generic/locale';
import {OptionalNumbers} from '../generic/OptionalNumbers';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import {Answer} from './Answer';
import {SolverAnswers, type SolverProps} from './SolverAnswers';

const SOLVERS = {longest: longestBottomTime, shortest: shortestInterval};

/** A solver's answers without stops and with, under an optional cap on the run time. */
export const SolverSheet = (props: SolverProps) => {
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
          <SolverAnswers {...props} solutions={solutions} tripDive={tripDive} />
        )}
      </Answer>
    </Sheet>
  );
};
