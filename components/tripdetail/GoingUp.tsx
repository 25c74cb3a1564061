import {View} from 'react-native';
import {type Departure, GUIDELINE_CLIMB_M} from '../../engine';
import {layout} from '../../stylesheets/layout';
import {Pair} from '../generic/Figures';
import {type Locale, useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Text} from '../generic/Text';
import {dayAndTime} from '../plan/history-text';

/** The later of the model's time and the guideline's. */
export const departureText = (
  locale: Locale,
  {modelMin, guideline}: Departure,
) =>
  modelMin === null
    ? locale.t('goingUp.never')
    : dayAndTime(locale, Math.max(modelMin, guideline?.clockMin ?? modelMin));

export const GoingUp = ({departure}: {departure: Departure}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const {modelMin, guideline} = departure;
  return (
    <View style={layout.tightStack}>
      {modelMin === null ? (
        <Note
          kind="danger"
          title={t('goingUp.never')}
          text={t('goingUp.neverText')}
        />
      ) : (
        <>
          <Text kind="heading">{t('goingUp.departure')}</Text>
          <Text bold>{departureText(locale, departure)}</Text>
        </>
      )}
      <Pair
        label={t('goingUp.model')}
        value={departureText(locale, {modelMin, guideline: null})}
      />
      <Pair
        label={t('goingUp.guideline')}
        value={
          guideline
            ? dayAndTime(locale, guideline.clockMin)
            : t('goingUp.notApplied', {climb: f.elevation(GUIDELINE_CLIMB_M)})
        }
      />
      <Text kind="small" tone="muted">
        {t('goingUp.about')}
      </Text>
    </View>
  );
};
