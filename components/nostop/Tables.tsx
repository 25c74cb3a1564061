import {noStopDive, noStopTable, type PlannedDive} from '../../engine';
import type {Dive} from '../../models/dive';
import {useDivers} from '../../state/library';
import {useShowDiver} from '../../state/open-dive';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {Notes} from '../plan/Notes';
import {dangersOf} from '../plan/team-warnings';
import {History} from '../planner/History';
import {inTables} from '../sidebyside/text';
import {LimitTable, type OnPick} from './LimitTable';
import {useTableMixes} from './mixes';

/** What fits a screen of 320 points. */
const MAX_COLUMNS = 4;

interface Props {
  tripDive: PlannedDive;
  member: number;
  /** With the dive that a cell stands for. */
  onOpen(dive: Dive): void;
}

export const Tables = ({tripDive, member, onOpen}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const divers = useDivers();
  const showDiver = useShowDiver();
  const {dive} = tripDive;
  const {options, team} = dive;
  const mixes = useTableMixes(team[member]);
  if (tripDive.blockedBy) {
    return <Notes messages={dangersOf(locale, divers, tripDive)} />;
  }
  const open: OnPick = (...cell) => {
    showDiver(team[member].diverId);
    onOpen(noStopDive(dive, member, ...cell));
  };
  const about = [
    t('noStop.about', {ppO2: f.amount('ppO2', options.ppO2Bottom)}),
    mixes.some(mix => mix.hePct > 0) && t('noStopTable.trimixOnly'),
    options.sharedSchedule && team.length > 1 && t('noStop.forTeam'),
  ];
  return (
    <>
      <History tripDive={tripDive} />
      {inTables(mixes, MAX_COLUMNS).map((some, index) => (
        <LimitTable
          key={index}
          rows={noStopTable(tripDive, member, some, f.units)}
          mixes={some}
          isLoop={team[member].rebreather !== null}
          onPick={open}
        />
      ))}
      <Text kind="small" tone="muted">
        {about.filter(Boolean).join(' ')}
      </Text>
    </>
  );
};
