import {useCallback, useRef, useState} from 'react';
import {View} from 'react-native';
import type {Dive} from '../../models/dive';
import {teamOf, withKit} from '../../models/team';
import {saveDive} from '../../state/edits/dives';
import {
  type Draft,
  useEditDive,
  useIsDiveEdited,
  useSetOpenDive,
  useShowMember,
} from '../../state/open-dive';
import type {OpenTrip} from '../../state/open-trip';
import {layout} from '../../stylesheets/layout';
import {Button, IconButton} from '../generic/Button';
import {type Form, FormScroll} from '../generic/FormScroll';
import {LeaveSheet, useLeaveGuard} from '../generic/LeaveGuard';
import {Screen} from '../generic/Screen';
import {Terms} from '../generic/Terms';
import {useSave} from '../generic/useSave';
import {useWords} from '../generic/words';
import {DiverChips} from '../plan/DiverChips';
import {useRoutes} from '../routes';
import {TeamSection} from '../team';
import {Explore} from '../whatif';
import {DiveStepper} from './DiveStepper';
import type {Editing} from './editing';
import {MainFields} from './MainFields';
import {MoreOptions} from './MoreOptions';
import {Results} from './Results';
import {Status} from './Status';

export const Planner = ({
  draft: {dive, original, member, isValid},
  open,
}: {
  draft: Draft;
  open: OpenTrip;
}) => {
  const isDiveEdited = useIsDiveEdited();
  const {t} = useWords();
  const navigation = useRoutes();
  const edit = useEditDive();
  const setOpenDive = useSetOpenDive();
  const {save, notice} = useSave();
  const [isNew] = useState(!open.trip.diveIds.includes(dive.id));
  const guard = useLeaveGuard(isDiveEdited || isNew);
  const form = useRef<Form>(null);
  const results = useRef<View>(null);

  const team = teamOf(dive);
  const showMember = useShowMember();
  const change = useCallback(
    (patch: Partial<Dive>) => edit(current => ({...current, ...patch})),
    [edit],
  );
  const editing: Editing = {
    dive,
    isValid,
    member,
    kit: team[member],
    edit,
    change,
    changeKit: patch => edit(current => withKit(current, member, patch)),
  };

  const saveAs = (status: Dive['status']) => () => {
    const saved = status === dive.status ? dive : {...dive, status};
    save(saveDive(saved), () => {
      setOpenDive(saved, true);
      guard.leave();
    });
  };

  return (
    <Screen
      right={
        <IconButton
          icon="share"
          tone="onBrand"
          label={t('export.title')}
          disabled={!isValid}
          onPress={() =>
            navigation.navigate('Export', {scope: 'dive', tripId: dive.tripId})
          }
        />
      }
      notice={notice}
      footer={
        <>
          <Status
            member={member}
            onPress={() => form.current?.showErrorOr(results.current)}
          />
          <Button
            look="primary"
            label={t('common.save')}
            disabled={!isValid}
            onPress={saveAs('planned')}
          />
        </>
      }>
      <FormScroll ref={form}>
        <DiveStepper
          legs={open.legs}
          diveId={dive.id}
          onStep={next => guard.guard(() => setOpenDive(next, true))}
        />
        <DiverChips
          diverIds={team.map(kit => kit.diverId)}
          member={member}
          disabled={!isValid}
          onChange={showMember}
        />
        <MainFields {...editing} />
        <MoreOptions {...editing} />
        <View style={layout.stack} ref={results} collapsable={false}>
          <Results member={member} />
        </View>
        <View>
          <Explore {...editing} />
          <TeamSection {...editing} />
          <Terms />
        </View>
      </FormScroll>
      <LeaveSheet
        guard={guard}
        title={isNew ? t('leave.newDive') : undefined}
        canSave={isValid}
        notice={notice}
        onSave={saveAs('planned')}
        onDiscard={() => setOpenDive(original, true)}>
        {dive.status === 'draft' && (
          <Button label={t('leave.keepDraft')} onPress={saveAs('draft')} />
        )}
      </LeaveSheet>
    </Screen>
  );
};
