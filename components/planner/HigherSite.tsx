import {countedDives, type PlannedDive} from '../../engine';
import {DAY_MIN} from '../../models/clock';
import {isQuickPlan} from '../../models/quick-plan';
import {ALTITUDE_FROM_M} from '../../models/trip';
import {saveQuickSite} from '../../state/edits/quick-plan';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {useSave} from '../generic/useSave';

/** The quick plan has its own elevation, which is easily left at sea level on a day at a mountain lake. */
export const HigherSite = ({tripDive}: {tripDive: PlannedDive}) => {
  const {t, f} = useLocale();
  const {save, notice} = useSave();
  const last = isQuickPlan(tripDive.dive) && countedDives(tripDive).at(-1);
  if (!last || tripDive.startMin - last.endMin > DAY_MIN) {
    return null;
  }
  const {elevationM, arrival} = last.site.trip;
  const elevation = f.elevation(elevationM);
  return (
    elevationM - tripDive.site.trip.elevationM > ALTITUDE_FROM_M && (
      <Note
        kind="caution"
        text={t('history.lastSite', {elevation})}
        {...notice}>
        <LinkButton
          icon="up"
          label={t('common.use', {value: elevation})}
          onPress={() => save(saveQuickSite({elevationM, arrival}))}
        />
      </Note>
    )
  );
};
