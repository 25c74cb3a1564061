import {isoDate, midnightOfDate, tripStartMin} from '../../models/clock';
import {isDived} from '../../models/dived';
import {arrivalOf, type Trip, tripSchema} from '../../models/trip';
import {saveTrip, saveTripCopy} from '../../state/edits/trips';
import {useTripsAndDives} from '../../state/open-trip';
import {DateField} from '../generic/DateField';
import {EditorSheet} from '../generic/EditorSheet';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {TextField} from '../generic/TextField';
import {TimeField} from '../generic/TimeField';
import {useForm} from '../generic/useForm';
import {useSave} from '../generic/useSave';
import {SiteFields} from './SiteFields';

interface Props {
  purpose: 'new' | 'edit' | 'duplicate';
  trip: Trip;
  onSaved(): void;
  onClose(): void;
}

export const TripSheet = ({purpose, trip, onSaved, onClose}: Props) => {
  const {t} = useLocale();
  const {value, change, isEdited} = useForm(trip);
  const {save, notice} = useSave();
  const result = {...value, name: value.name.trim(), arrival: arrivalOf(value)};
  const midnightMin = midnightOfDate(value.startDate);
  const {dives} = useTripsAndDives();
  const isRedated = purpose === 'edit' && value.startDate !== trip.startDate;
  const movesDived =
    isRedated && dives.some(dive => dive.tripId === trip.id && isDived(dive));
  const moveTo = (dayMin: number) =>
    change({
      startDate: isoDate(dayMin),
      arrival: value.arrival && {
        ...value.arrival,
        clockMin: value.arrival.clockMin + dayMin - midnightMin,
      },
    });
  return (
    <EditorSheet
      title={t(`trips.${purpose}`)}
      isEdited={isEdited}
      canSave={tripSchema.safeParse({...result, diveIds: []}).success}
      notice={notice}
      onSave={() =>
        save(
          (purpose === 'duplicate' ? saveTripCopy : saveTrip)(result),
          onSaved,
          purpose === 'edit'
            ? t('trips.changed', {name: result.name})
            : undefined,
        )
      }
      onClose={onClose}>
      <TextField
        label={t('common.name')}
        placeholder={t('trips.namePlaceholder')}
        autoFocus={purpose === 'new'}
        value={value.name}
        error={isEdited && !result.name ? t('errors.noName') : undefined}
        onChange={name => change({name})}
      />
      <DateField
        label={t('trip.startDate')}
        value={midnightMin}
        onChange={moveTo}
      />
      {movesDived && <Note kind="caution" text={t('trip.movesDived')} />}
      <SiteFields
        value={value}
        startMin={tripStartMin(value) || midnightMin + trip.dayStartMin}
        onChange={change}>
        <TimeField
          kind="clock"
          label={t('trip.startTime')}
          value={value.dayStartMin}
          onChange={dayStartMin => change({dayStartMin})}
        />
      </SiteFields>
    </EditorSheet>
  );
};
