import {useRef, useState} from 'react';
import {View} from 'react-native';
import type {Dive} from '../../models/dive';
import {saveDive} from '../../state/edits/dives';
import {type Draft, useDropEdits, useEditDive} from '../../state/open-dive';
import type {OpenTrip} from '../../state/open-trip';
import {Button, IconButton} from '../generic/Button';
import {type Form, FormScroll} from '../generic/FormScroll';
import {LeaveSheet, useLeaveGuard} from '../generic/LeaveGuard';
import {useLocale} from '../generic/locale';
import {Screen} from '../generic/Screen';
import {useSave} from '../generic/useSave';
import {useRoutes} from '../routes';
import {DiveForm} from './DiveForm';
import {DiveStepper} from './DiveStepper';
import {Status} from './Status';

interface Props {
  draft: Draft;
  open: OpenTrip;
}

/** The frame around the form. */
export const Planner = ({draft, open}: Props) => {
  const {original, dive, member, isValid} = draft;
  const {t} = useLocale();
  const navigation = useRoutes();
  const dropEdits = useDropEdits();
  const edit = useEditDive();
  const {save, notice} = useSave();
  const [isNew] = useState(!open.trip.diveIds.includes(original.id));
  const guard = useLeaveGuard(dive !== original || isNew);
  const form = useRef<Form>(null);
  const results = useRef<View>(null);

  const saveAs = (status: Dive['status']) => () => {
    const saved = status === dive.status ? dive : {...dive, status};
    save(saveDive(saved), () => {
      dropEdits();
      guard.leave();
    });
  };

  return (
    <Screen
      right={
        <IconButton
          icon="export"
          tone="onBrand"
          label={t('export.title')}
          disabled={!isValid}
          onPress={() =>
            navigation.navigate('Export', {
              scope: 'dive',
              tripId: original.tripId,
              diveId: original.id,
              member,
            })
          }
        />
      }
      undo={
        draft.undo
          ? {
              label: draft.undo.label,
              onUndo: () => edit(() => draft.undo?.before ?? dive),
              onDismiss: () => edit(same => same),
            }
          : null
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
          open={open}
          diveId={original.id}
          onStep={next =>
            guard.guard(() => navigation.setParams({diveId: next.id}))
          }
        />
        <DiveForm resultsRef={results} />
      </FormScroll>

      <LeaveSheet
        guard={guard}
        title={isNew ? t('leave.newDive') : undefined}
        canSave={isValid}
        notice={notice}
        onSave={saveAs('planned')}
        onDiscard={dropEdits}>
        {original.status === 'draft' && (
          <Button label={t('leave.keepDraft')} onPress={saveAs('draft')} />
        )}
      </LeaveSheet>
    </Screen>
  );
};
