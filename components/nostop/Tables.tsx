import {noStopDepths, noStopDive, type PlannedDive} from '../../engine';
import {newId} from '../../models/ids';
import {isQuickPlan} from '../../models/quick-plan';
import {useDivers} from '../../state/library';
import {useDiveIds, useShowDiver} from '../../state/open-dive';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {Notes} from '../plan/Notes';
import {dangersOf} from '../plan/team-warnings';
import {History} from '../planner/History';
import {useRoutes} from '../routes';
import {inTables} from '../sidebyside/text';
import {LimitTable, type OnPick} from './LimitTable';
import {useTableMixes} from './mixes';

/** What fits a screen of 320 points. */
const MOST_COLUMNS = 4;

export const Tables = ({
  tripDive,
  member,
}: {
  tripDive: PlannedDive;
  member: number;
}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const navigation = useRoutes();
  const ids = useDiveIds();
  const divers = useDivers();
  const showDiver = useShowDiver();
  const {dive} = tripDive;
  const {options, team} = dive;
  const mixes = useTableMixes(team[member]);
  if (tripDive.blockedBy) {
    return <Notes messages={dangersOf(locale, divers, tripDive)} />;
  }
  const open: OnPick = (...cell) => {
    const diveId = isQuickPlan(ids) ? ids.diveId : newId();
    const preset = {...noStopDive(dive, member, ...cell), id: diveId};
    showDiver(team[member].diverId);
    navigation.navigate('Planner', {...ids, diveId, preset});
  };
  return (
    <>
      <Text kind="small" tone="muted">
        {t('noStop.about', {
          ppO2: f.amount('ppO2', options.ppO2Bottom),
        })}
        {options.sharedSchedule && team.length > 1 && ` ${t('noStop.forTeam')}`}
      </Text>
      {inTables(mixes, MOST_COLUMNS).map((some, index) => (
        <LimitTable
          key={index}
          tripDive={tripDive}
          member={member}
          mixes={some}
          depthsM={noStopDepths(f.units)}
          onPick={open}
        />
      ))}
      <History tripDive={tripDive} />
    </>
  );
};
