import {useCallback, useRef, useState} from 'react';
import {type ScrollView, View} from 'react-native';
import type {Dive} from '../../models/dive';
import {teamOf, withKit} from '../../models/team';
import {saveDive} from '../../state/edits/dives';
import {
  type Draft,
  useEditDive,
  useIsDiveEdited,
  useSetOpenDive,
} from '../../state/open-dive';
import type {OpenTrip} from '../../state/open-trip';
import {layout} from '../../stylesheets/layout';
import {Button, IconButton} from '../generic/Button';
import {FormScroll} from '../generic/FormScroll';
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
  draft: {dive, original, isValid},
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
  const scroll = useRef<ScrollView>(null);
  const resultsTop = useRef(0);

  const team = teamOf(dive);
  const [chosen, setMember] = useState(0);
  const member = Math.min(chosen, team.length - 1);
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

  const saveAs = (status: Dive['status']) => () =>
    save(saveDive({...dive, status}), () => {
      setOpenDive({...dive, status});
      guard.leave();
    });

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
            onPress={() =>
              scroll.current?.scrollTo({y: isValid ? resultsTop.current : 0})
            }
          />
          <Button
            look="primary"
            label={t('common.save')}
            disabled={!isValid}
            onPress={saveAs('planned')}
          />
        </>
      }>
      <FormScroll scrollRef={scroll}>
        <DiveStepper
          legs={open.legs}
          diveId={dive.id}
          onStep={next => guard.guard(() => setOpenDive(next))}
        />
        <DiverChips
          diverIds={team.map(kit => kit.diverId)}
          member={member}
          disabled={!isValid}
          onChange={setMember}
        />
        <MainFields {...editing} />
        <MoreOptions {...editing} />
        <View
          style={layout.stack}
          onLayout={event => {
            resultsTop.current = event.nativeEvent.layout.y;
          }}>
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
        onDiscard={() => setOpenDive(original)}>
        {dive.status === 'draft' && (
          <Button label={t('leave.keepDraft')} onPress={saveAs('draft')} />
        )}
      </LeaveSheet>
    </Screen>
  );
};
