import {surfacePressureBar} from '../../engine';
import {isoDate, midnightOfDate, tripStartMin} from '../../models/clock';
import {isInRange, RANGES} from '../../models/limits';
import {ALTITUDE_FROM_M, type Trip, tripSchema} from '../../models/trip';
import {saveTrip, saveTripCopy} from '../../state/edits/trips';
import {DateField} from '../generic/DateField';
import {EditorSheet} from '../generic/EditorSheet';
import {Fields} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {NumberField} from '../generic/NumberField';
import {OptionalNumbers} from '../generic/OptionalNumbers';
import {TextField} from '../generic/TextField';
import {TimeField} from '../generic/TimeField';
import {useForm} from '../generic/useForm';
import {useSave} from '../generic/useSave';

interface Props {
  purpose: 'new' | 'edit' | 'duplicate';
  trip: Trip;
  onSaved(): void;
  onClose(): void;
}

export const TripSheet = ({purpose, trip, onSaved, onClose}: Props) => {
  const {t, f} = useLocale();
  const {value, change, isEdited} = useForm({
    ...trip,
    arrival: trip.arrival && {
      fromElevationM: trip.arrival.fromElevationM,
      hours: (tripStartMin(trip) - trip.arrival.clockMin) / 60,
    },
  });
  const {save, notice} = useSave();
  const isHigh = value.elevationM > ALTITUDE_FROM_M;
  const result = {
    ...value,
    name: value.name.trim(),
    arrival:
      isHigh && value.arrival
        ? {
            fromElevationM: value.arrival.fromElevationM,
            clockMin: tripStartMin(value) - value.arrival.hours * 60,
          }
        : null,
  };
  return (
    <EditorSheet
      title={t(`trips.${purpose}`)}
      isEdited={isEdited}
      canSave={tripSchema.safeParse(result).success}
      notice={notice}
      onSave={() =>
        save(
          (purpose === 'duplicate' ? saveTripCopy : saveTrip)(result),
          onSaved,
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
        value={midnightOfDate(value.startDate)}
        onChange={day => change({startDate: isoDate(day)})}
      />
      <Fields>
        <TimeField
          kind="clock"
          label={t('trip.startTime')}
          value={value.dayStartMin}
          onChange={dayStartMin => change({dayStartMin})}
        />
        <NumberField
          label={t('fields.elevationM')}
          hint={
            isInRange(value.elevationM, RANGES.elevationM)
              ? f.surfacePressure(surfacePressureBar(value.elevationM))
              : undefined
          }
          range={RANGES.elevationM}
          value={value.elevationM}
          onChange={elevationM => change({elevationM})}
        />
      </Fields>
      {isHigh && (
        <OptionalNumbers
          label={t('trip.notAcclimatised')}
          ranges={{
            fromElevationM: RANGES.elevationM,
            hours: RANGES.arrivalHours,
          }}
          initial={{fromElevationM: 0, hours: 0}}
          value={value.arrival}
          onChange={arrival => change({arrival})}
        />
      )}
    </EditorSheet>
  );
};
