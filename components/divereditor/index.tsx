import {diverNamed, diverSchema, newAir, newDiver} from '../../models/diver';
import {filled, gasMixSchema, unfilled} from '../../models/gas';
import {
  bottomCylinders,
  defaultMix,
  type Profile,
  withBottomCylinders,
  withMixes,
} from '../../models/profile';
import {saveDiver} from '../../state/edits/divers';
import {useDivers} from '../../state/library';
import type {DiveIds} from '../../state/open-dive';
import {CylinderList} from '../gas/CylinderList';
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
import {useProfile} from '../team/useProfile';
import {MixList} from './MixList';
import {
  EndLimitField,
  GradientFields,
  GradientPairs,
  SacFields,
} from './PersonalFields';
import {RebreatherSection} from './RebreatherSection';

export type DiverEditorParams = {
  diverId?: string;
  /** Goes on to the dive that was waiting for a first diver. */
  thenAddDive?: DiveIds;
};

export const DiverEditorScreen = ({
  route,
  navigation,
}: ScreenProps<'DiverEditor'>) => {
  const {t, f} = useLocale();
  const {diverId, thenAddDive} = route.params;
  const divers = useDivers();
  const saved = useProfile(diverId);
  const {
    value: profile,
    change,
    isEdited,
  } = useForm((): Profile => {
    const air = [newAir()];
    const name = divers.length ? '' : t('divers.me');
    return saved ?? {diver: newDiver(name, air, f.units), mixes: air};
  });
  const {diver, mixes} = profile;
  const changeDiver = (patch: Partial<Profile['diver']>) =>
    change({diver: {...diver, ...patch}});
  const guard = useLeaveGuard(isEdited);
  const {save, notice} = useSave();

  const others = divers.filter(each => each.id !== diver.id);
  const isNameTaken = diverNamed(diver.name, others) !== undefined;
  const isUnnamed = isEdited && !diver.name.trim();
  const canSave =
    !isNameTaken &&
    defaultMix(mixes) !== undefined &&
    diverSchema.safeParse(diver).success &&
    mixes.every(mix => gasMixSchema.safeParse(mix).success);
  const onward = () =>
    thenAddDive
      ? navigation.replace('Planner', thenAddDive)
      : navigation.goBack();
  const losesKit =
    saved &&
    (!saved.diver.rebreather !== !diver.rebreather ||
      saved.mixes.some(({id}) => mixes.every(mix => mix.id !== id)));
  const onSave = () =>
    save(
      saveDiver(diver, mixes),
      () => guard.leave(onward),
      losesKit ? t('refill.saved', {name: diver.name}) : undefined,
    );

  return (
    <Screen
      notice={notice}
      undo={null}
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
            isUnnamed || isNameTaken
              ? t(isUnnamed ? 'errors.noName' : 'errors.nameTaken')
              : undefined
          }
          onChange={name => changeDiver({name})}
        />
        <GradientFields value={diver} onChange={changeDiver} />
        <GradientPairs value={diver} onChange={changeDiver} />
        <SacFields value={diver} onChange={changeDiver} />
        <RebreatherSection profile={profile} onChange={change}>
          <CylinderList
            cylinders={bottomCylinders(profile).map(filled)}
            use={diver.rebreather ? 'diluent' : 'bottom'}
            asksFill={false}
            onChange={cylinders =>
              change(withBottomCylinders(profile, cylinders.map(unfilled)))
            }
          />
          <MixList
            profile={profile}
            onChange={next => change(withMixes(profile, next))}
          />
        </RebreatherSection>
        <EndLimitField value={diver} onChange={changeDiver} />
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
