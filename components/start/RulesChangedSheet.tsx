import {View} from 'react-native';
import type {RulesChanged} from '../../models/notices';
import {divesToReview} from '../../models/review';
import {acknowledge} from '../../state/edits/recovery';
import {useLibrary} from '../../state/library';
import {ShortList} from '../backup/ShortList';
import {Button, LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {OpenerRow} from '../generic/Opener';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import {useSave} from '../generic/useSave';
import {diveName} from '../plan/names';
import {useRoutes} from '../routes';
import {useHasStopsInOtherUnits} from '../settings/StopUnits';

const RULES = ['limits', 'history', 'days', 'stops', 'gas', 'stages'] as const;

interface Props {
  notice: RulesChanged;
  onMoveToFeet(): void;
  onClose(): void;
}

export const RulesChangedSheet = ({notice, onMoveToFeet, onClose}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const navigation = useRoutes();
  const {save, notice: failure} = useSave();
  const toReview = divesToReview(useLibrary(), notice.diveIds);
  const offersFeet = useHasStopsInOtherUnits() && f.units === 'imperial';
  return (
    <Sheet
      title={t('rulesChanged.title')}
      notice={failure}
      onClose={onClose}
      footer={
        <Button
          look="primary"
          label={t('common.dismiss')}
          onPress={() => save(acknowledge([notice]))}
        />
      }>
      {offersFeet && (
        <Note kind="info" text={t('imperialStops.offer')}>
          <LinkButton
            icon="swap"
            label={t('imperialStops.move')}
            onPress={onMoveToFeet}
          />
        </Note>
      )}
      {toReview.length > 0 && (
        <>
          <Note
            kind="caution"
            title={t('rulesChanged.review')}
            text={t('rulesChanged.reviewText')}
          />
          <View>
            <ShortList items={toReview} first={4}>
              {place => (
                <OpenerRow
                  key={place.dive.id}
                  label={diveName(locale, place)}
                  value={place.trip.name}
                  onPress={() => {
                    onClose();
                    navigation.navigate('Planner', {
                      tripId: place.trip.id,
                      diveId: place.dive.id,
                    });
                  }}
                />
              )}
            </ShortList>
          </View>
        </>
      )}
      {RULES.map(rule => (
        <View key={rule} accessible>
          <Text bold>{t(`rulesChanged.${rule}.title`)}</Text>
          <Text kind="small">{t(`rulesChanged.${rule}.text`)}</Text>
        </View>
      ))}
    </Sheet>
  );
};
