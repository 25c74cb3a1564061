import {isInRange, RANGES} from '../../models/limits';
import type {Trip} from '../../models/trip';
import {saveQuickSite} from '../../state/edits/quick-plan';
import {EditorSheet} from '../generic/EditorSheet';
import {type Locale, useLocale} from '../generic/locale';
import {NumberFields} from '../generic/NumberFields';
import {useForm} from '../generic/useForm';
import {useSave} from '../generic/useSave';

export const siteName = ({t, f}: Locale, {elevationM}: Trip): string =>
  elevationM > 0
    ? `${t('fields.elevationM')} ${f.elevation(elevationM)}`
    : t('quickPlan.seaLevel');

/** The quick plan's own elevation. */
export const SiteSheet = ({trip, onClose}: {trip: Trip; onClose(): void}) => {
  const {t} = useLocale();
  const {value, change, isEdited} = useForm({elevationM: trip.elevationM});
  const {save, notice} = useSave();
  return (
    <EditorSheet
      title={t('quickPlan.site')}
      isEdited={isEdited}
      canSave={isInRange(value.elevationM, RANGES.elevationM)}
      notice={notice}
      onSave={() => save(saveQuickSite({...value, arrival: null}), onClose)}
      onClose={onClose}>
      <NumberFields
        ranges={{elevationM: RANGES.elevationM}}
        value={value}
        onChange={change}
      />
    </EditorSheet>
  );
};
