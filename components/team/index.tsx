import {compareTeam} from '../../engine';
import {Fold} from '../generic/Fold';
import {useLocale} from '../generic/locale';
import {type Editing, useEditing} from '../planner/editing';
import {Answer} from '../whatif/Answer';
import {Comparison} from './Comparison';
import {Roster} from './Roster';

export const TeamSection = (editing: Editing) => {
  const {dive, changeOptions} = editing;
  const {t} = useLocale();
  const hasBuddies = dive.team.length > 1;
  const mode = dive.options.sharedSchedule ? 'team.shared' : 'team.separate';
  return (
    <Fold title={t('team.title')} summary={hasBuddies ? t(mode) : undefined}>
      <Roster {...editing} />
      {hasBuddies && (
        <Answer question={compareTeam}>
          {(comparison, tripDive) => (
            <Comparison
              {...comparison}
              tripDive={tripDive}
              onChange={sharedSchedule => changeOptions({sharedSchedule})}
            />
          )}
        </Answer>
      )}
    </Fold>
  );
};

export const TeamOpener = () => {
  const editing = useEditing();
  return editing && <TeamSection {...editing} />;
};
