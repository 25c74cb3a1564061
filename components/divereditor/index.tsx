import {diverSchema, mixesOf, newAir, newDiver} from '../../models/diver';
import {saveDiver} from '../../state/edits/divers';
import {useDivers, useGases} from '../../state/library';
import type {DiveIds} from '../../state/open-dive';
import {CylinderFields} from '../gas/CylinderFields';
import {Button} from '../generic/Button';
import {FormScroll} from '../generic/FormScroll';
import {LeaveSheet, useLeaveGuard} from '../generic/LeaveGuard';
import {useLocale} from '../generic/locale';
import {Screen} from '../generic/Screen';
import {Terms} from '../generic/Terms';
import {Text} from '../generic/Text';
import {TextField} from '../generic/TextField';
import {useForm} from '../generic/useForm';
import {useSave} from '../generic/useSave';
import type {ScreenProps} from '../routes';
import {MixList} from './MixList';
import {GradientFields, SacFields} from './PersonalFields';

export type DiverEditorParams = {
  diverId?: string /** Goes on to the dive that was waiting for a first diver. */;
  thenAddDive?: DiveIds;
};

export const DiverEditorScreen = ({
  route,
  navigation,
}: ScreenProps<'DiverEditor'>) => {
  const {t} = useLocale();
  const {diverId, thenAddDive} = route.params;
  const divers = useDivers();
  const gases = useGases();
  const {value, change, isEdited} = useForm(() => {
    const saved = divers.find(each => each.id === diverId);
    const own = saved ? mixesOf(saved, gases) : [newAir()];
    return {
      ...(saved ?? newDiver(divers.length ? '' : t('divers.me'), own)),
      mixes: own,
    };
  });
  const {mixes, ...diver} = value;
  const guard = useLeaveGuard(isEdited);
  const {save, notice} = useSave();

  const hasBottomGas = mixes.some(mix => mix.role === 'bottom');
  const canSave = hasBottomGas && diverSchema.safeParse(diver).success;
  const onward = () =>
    thenAddDive
      ? navigation.replace('Planner', thenAddDive)
      : navigation.goBack();
  const onSave = () => save(saveDiver(diver, mixes), () => guard.leave(onward));

  return (
    <Screen
      notice={notice}
      footer={
        <Button
          look="primary"
          label={t('common.save')}
          disabled={!canSave}
          onPress={onSave}
        />
      }>
      <FormScroll>
        <Text kind="title">{t(diverId ? 'divers.edit' : 'divers.new')}</Text>
        {thenAddDive && <Text>{t('divers.firstText')}</Text>}
        <TextField
          label={t('common.name')}
          placeholder={t('divers.namePlaceholder')}
          value={diver.name}
          error={
            isEdited && !diver.name.trim() ? t('errors.noName') : undefined
          }
          onChange={name => change({name})}
        />
        <GradientFields value={diver} onChange={change} />
        <SacFields value={diver} onChange={change} />
        <CylinderFields
          value={diver.cylinder}
          onChange={cylinder => change({cylinder})}
        />
        <MixList
          mixes={mixes}
          cylinder={diver.cylinder}
          onChange={next => change({mixes: next})}
        />
        <Text kind="small" tone={hasBottomGas ? 'muted' : 'danger'}>
          {t(hasBottomGas ? 'divers.mixesHint' : 'errors.noBottomGas')}
        </Text>
        <Terms />
      </FormScroll>
      <LeaveSheet
        guard={guard}
        canSave={canSave}
        notice={notice}
        onSave={onSave}
      />
    </Screen>
  );
};
