import {compareTeam} from '../../engine/explore/team-limits';
import {Fold} from '../generic/Fold';
import {useLocale} from '../generic/locale';
import type {Editing} from '../planner/editing';
import {Answer} from '../whatif/Answer';
import {Comparison} from './Comparison';
import {Roster} from './Roster';

export const TeamSection = (editing: Editing) => {
  const {dive, change} = editing;
  const {t} = useLocale();
  const hasBuddies = dive.buddies.length > 0;
  const mode = dive.sharedSchedule ? 'team.shared' : 'team.separate';
  return (
    <Fold title={t('team.title')} summary={hasBuddies ? t(mode) : undefined}>
      <Roster {...editing} />
      {hasBuddies && (
        <Answer question={compareTeam}>
          {(comparison, tripDive) => (
            <Comparison
              {...comparison}
              tripDive={tripDive}
              onChange={sharedSchedule => change({sharedSchedule})}
            />
          )}
        </Answer>
      )}
    </Fold>
  );
};
