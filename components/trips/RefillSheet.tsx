import {View} from 'react-native';
import type {Refill} from '../../models/profile-fill';
import {saveDives} from '../../state/edits/dives';
import {Check} from '../generic/Choice';
import {EditorSheet} from '../generic/EditorSheet';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {useForm} from '../generic/useForm';
import {useSave} from '../generic/useSave';
import {diveName} from '../plan/names';

interface Props {
  refills: Refill[];
  onClose(): void;
}

/** "Use profile" for many dives at once. */
export const RefillSheet = ({refills, onClose}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const {save, notice} = useSave();
  const {value: ticks, change} = useForm(
    Object.fromEntries(refills.map(each => [each.dive.id, each.keepsMixes])),
  );
  const chosen = refills.map(each => each.dive).filter(dive => ticks[dive.id]);
  return (
    <EditorSheet
      title={t('trips.refill')}
      isEdited={false}
      canSave={chosen.length > 0}
      saveLabel={t('trips.replace')}
      notice={notice}
      onSave={() => save(saveDives(chosen), onClose)}
      onClose={onClose}>
      <Text>{t('trips.refillText')}</Text>
      <View>
        {refills.map(({dive, index, keepsMixes}) => {
          const name = diveName(locale, {dive, index});
          return (
            <Check
              key={dive.id}
              label={keepsMixes ? name : t('trips.otherMixes', {name})}
              value={ticks[dive.id]}
              onChange={isTicked => change({[dive.id]: isTicked})}
            />
          );
        })}
      </View>
    </EditorSheet>
  );
};
