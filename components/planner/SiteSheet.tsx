import {tripStartMin} from '../../models/clock';
import {quickPlanSchema} from '../../models/quick-plan';
import {arrivalOf, type Trip} from '../../models/trip';
import {saveQuickSite} from '../../state/edits/quick-plan';
import {EditorSheet} from '../generic/EditorSheet';
import {type Locale, useLocale} from '../generic/locale';
import {useForm} from '../generic/useForm';
import {useSave} from '../generic/useSave';
import {SiteFields} from '../trips/SiteFields';

export const siteName = ({t, f}: Locale, {elevationM}: Trip): string =>
  elevationM > 0
    ? `${t('fields.elevationM')} ${f.elevation(elevationM)}`
    : t('quickPlan.seaLevel');

/** The quick plan's own elevation. */
export const SiteSheet = ({trip, onClose}: {trip: Trip; onClose(): void}) => {
  const {t} = useLocale();
  const {value, change, isEdited} = useForm(trip);
  const site = {elevationM: value.elevationM, arrival: arrivalOf(value)};
  const {save, notice} = useSave();
  return (
    <EditorSheet
      title={t('quickPlan.site')}
      isEdited={isEdited}
      canSave={quickPlanSchema.safeParse({...site, dive: null}).success}
      notice={notice}
      onSave={() => save(saveQuickSite(site), onClose)}
      onClose={onClose}>
      <SiteFields
        value={value}
        startMin={tripStartMin(trip)}
        onChange={change}
      />
    </EditorSheet>
  );
};
