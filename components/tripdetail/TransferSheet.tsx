import {
  newStartIn,
  placeOf,
  type PlannedDive,
  startMinOf,
  type Trips,
} from '../../engine';
import {DAY_MIN, midnightOf} from '../../models/clock';
import {atClock} from '../../models/dive';
import {isDived} from '../../models/dived';
import {isInRange, RANGES} from '../../models/limits';
import {isFull, type Trip} from '../../models/trip';
import {tripIn} from '../../state/edits/arranged';
import {deleteDive, transferDive} from '../../state/edits/dives';
import {useTrips} from '../../state/library';
import {useTripsAndDives} from '../../state/open-trip';
import {useTripDays} from '../../state/summaries';
import {EditorSheet} from '../generic/EditorSheet';
import {useLocale} from '../generic/locale';
import {Picker} from '../generic/Picker';
import {useForm} from '../generic/useForm';
import {useSave} from '../generic/useSave';
import {diveName} from '../plan/names';
import {useRoutes} from '../routes';
import {StartFields} from '../trips/StartFields';

/** After the dives that a day has, or else at the dive's own time of day. */
const proposal = (
  {dive, startMin}: PlannedDive,
  saved: Trips,
  tripId: string,
  dayMin: number,
) => {
  const library = deleteDive(dive.tripId, dive.id)(saved);
  const trip = tripIn(library, tripId);
  const start = newStartIn(trip, library, {dayMin});
  const {previous} = placeOf(trip, library, {id: dive.id, start}, {dayMin});
  return previous &&
    start.kind === 'interval' &&
    dayMin !== midnightOf(startMin)
    ? {
        tripId,
        dayMin,
        start,
        timeOfDayMin: startMinOf(start, previous.endMin) % DAY_MIN,
      }
    : {
        tripId,
        dayMin,
        start: null,
        timeOfDayMin: Math.floor(startMin - midnightOf(startMin)),
      };
};

interface Props {
  tripDive: PlannedDive;
  onClose(): void;
}

/** Moves a dive to another day or trip. One that was dived keeps its time. */
export const TransferSheet = ({tripDive, onClose}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useRoutes();
  const {dive} = tripDive;
  const name = diveName(locale, tripDive);
  const library = useTripsAndDives();
  const trips = useTrips().filter(
    trip => trip.id === dive.tripId || !isFull(trip),
  );
  const days = useTripDays();
  const {save, notice} = useSave();
  const ownDayMin = midnightOf(tripDive.startMin);
  const {value, change, isEdited} = useForm(() =>
    proposal(tripDive, library, dive.tripId, ownDayMin),
  );
  const {tripId, dayMin, timeOfDayMin} = value;
  const chooseTrip = (id: Trip['id']) => {
    const {firstMin, lastMin} = days[id];
    const nearestMin = Math.min(lastMin, Math.max(firstMin, ownDayMin));
    change(
      proposal(tripDive, library, id, isDived(dive) ? ownDayMin : nearestMin),
    );
  };
  const start = value.start ?? atClock(dayMin + timeOfDayMin);
  const showMoved = () => {
    onClose();
    navigation.setParams({saved: {diveId: dive.id}});
  };
  return (
    <EditorSheet
      title={t('trip.moveNamed', {name})}
      isEdited={false}
      canSave={isEdited && isInRange(timeOfDayMin, RANGES.timeOfDayMin)}
      saveLabel={t('trip.move')}
      notice={notice}
      onSave={() =>
        save(
          transferDive(dive, {tripId, start}, {dayMin}),
          showMoved,
          t('trip.moved', {name}),
        )
      }
      onClose={onClose}>
      {trips.length > 1 && (
        <Picker
          label={t('trip.one')}
          options={trips.map(trip => ({value: trip.id, label: trip.name}))}
          value={tripId}
          onChange={chooseTrip}
        />
      )}
      {!isDived(dive) && (
        <StartFields
          timeLabel={t('dive.time')}
          value={value}
          onChange={typed =>
            change(
              typed.dayMin === undefined
                ? {...typed, start: null}
                : proposal(tripDive, library, tripId, typed.dayMin),
            )
          }
        />
      )}
    </EditorSheet>
  );
};
