import {useState} from 'react';
import {
  departureAfter,
  GUIDELINE_CLIMB_M,
  opensDay,
  type TripDive,
} from '../../engine';
import {roundUp} from '../../format/rounding';
import {toStored} from '../../format/units';
import {isInRange, RANGES} from '../../models/limits';
import type {Trip} from '../../models/trip';
import {saveTrip} from '../../state/edits/trips';
import {Check} from '../generic/Choice';
import {EditorSheet} from '../generic/EditorSheet';
import {useLocale} from '../generic/locale';
import {NumberField} from '../generic/NumberField';
import {Picker} from '../generic/Picker';
import {useForm} from '../generic/useForm';
import {useSave} from '../generic/useSave';
import {Flying} from './Flying';
import {GoingUp} from './GoingUp';

interface Props {
  trip: Trip;
  tripDives: TripDive[];
  /** Opens with the highest point asked for. */
  goesUp: boolean;
  onClose(): void;
}

/** When the team may fly, and when it may leave for a higher place. */
export const AfterDivingSheet = ({trip, tripDives, goesUp, onClose}: Props) => {
  const {t, f} = useLocale();
  const {save, notice} = useSave();
  const roundGuess =
    roundUp(f.shown('elevation', trip.elevationM + GUIDELINE_CLIMB_M) / 100) *
    100;
  const firstGuessM = Math.min(
    RANGES.elevationM.max,
    toStored('elevation', f.units, roundGuess),
  );
  const {value, change, isEdited} = useForm({
    ...trip,
    highestPointM: trip.highestPointM ?? (goesUp ? firstGuessM : null),
  });
  const {highestPointM, elevationM} = value;
  const lastOfDays = tripDives.filter(
    (_, index) =>
      index === tripDives.length - 1 || opensDay(tripDives[index + 1]),
  );
  const [afterId, setAfterId] = useState<string>();
  const after =
    lastOfDays.find(({id}) => id === afterId) ??
    tripDives[tripDives.length - 1];
  const isHigher =
    highestPointM !== null &&
    highestPointM > elevationM &&
    isInRange(highestPointM, RANGES.elevationM);
  const departure = isHigher && departureAfter(after, highestPointM);
  return (
    <EditorSheet
      title={t('flying.after')}
      isEdited={isEdited}
      canSave={highestPointM === null || isHigher}
      notice={notice}
      onSave={() => save(saveTrip(value), onClose)}
      onClose={onClose}>
      <Flying tripDives={tripDives} />
      <Check
        label={t('goingUp.title')}
        value={highestPointM !== null}
        onChange={isOn => change({highestPointM: isOn ? firstGuessM : null})}
      />
      {highestPointM !== null && (
        <NumberField
          label={t('goingUp.highest')}
          hint={t('goingUp.highestHint')}
          error={
            highestPointM <= elevationM ? t('goingUp.notHigher') : undefined
          }
          range={RANGES.elevationM}
          value={highestPointM}
          onChange={metres => change({highestPointM: metres})}
        />
      )}
      {highestPointM !== null && lastOfDays.length > 1 && (
        <Picker
          label={t('goingUp.after')}
          options={lastOfDays.map(({id, startMin}) => ({
            value: id,
            label: f.day(startMin),
          }))}
          value={after.id}
          onChange={setAfterId}
        />
      )}
      {departure && <GoingUp departure={departure} />}
    </EditorSheet>
  );
};
