import {View} from 'react-native';
import type {PlannedDive, Solutions} from '../../engine';
import type {Dive} from '../../models/dive';
import {isQuickPlan} from '../../models/quick-plan';
import {useDivers} from '../../state/library';
import {useEditDive} from '../../state/open-dive';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {warningsOf} from '../plan/team-warnings';
import {SolutionRow} from './SolutionRow';
import type {SolverName} from './solver-text';

export interface SolverProps {
  solver: SolverName;
  member: number;
  onClose(): void;
}

export const SolverAnswers = ({
  solutions: {noStops, withStops, standing},
  onClose,
  ...subject
}: SolverProps & {solutions: Solutions; tripDive: PlannedDive}) => {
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
  const isNoGain = noStops.dive && withStops?.minutes === noStops.minutes;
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
              isNoGain ? {...withStops, minutes: null, dive: null} : withStops
            }
            none={t(`${solver}.${isNoGain ? 'noGain' : 'none'}`)}
            onUse={onUse}
          />
        )}
      </View>
    </>
  );
};
