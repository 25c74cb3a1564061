import {useEffect, useState} from 'react';
import type {Dive} from '../../models/dive';
import {saveDive} from '../../state/edits/dives';
import {
  type Draft,
  useDiveIds,
  useDiveTrip,
  useDropEdits,
  useEditDive,
} from '../../state/open-dive';
import {Button} from '../generic/Button';
import {LeaveSheet, useLeaveGuard} from '../generic/LeaveGuard';
import {useLocale} from '../generic/locale';
import {useLatest} from '../generic/useLatest';
import {useSave} from '../generic/useSave';
import {useRoutes} from '../routes';
import {Planner} from './Planner';
import {TripHeader} from './TripHeader';

/** The planner for a dive of a trip, which is stored when the user saves it. */
export const TripPlanner = ({draft}: {draft: Draft}) => {
  const {original, dive, isValid} = draft;
  const {t} = useLocale();
  const navigation = useRoutes();
  const ids = useDiveIds();
  const {tripId, diveId} = ids;
  const open = useDiveTrip();
  const edit = useEditDive();
  const dropEdits = useDropEdits();
  const latest = useLatest(dive);
  const {save, notice} = useSave();
  const [isNew] = useState(!open?.trip.diveIds.includes(diveId));
  const guard = useLeaveGuard(dive !== original || isNew);
  // An offer to undo ends with the screen.
  useEffect(() => () => edit(same => same), [edit]);

  const saveAs = (status: Dive['status']) => {
    const edited = latest.current;
    const saved = status === edited.status ? edited : {...edited, status};
    save(saveDive(saved, ids), () => {
      dropEdits(diveId);
      guard.leave();
    });
  };

  return (
    <Planner
      draft={draft}
      notice={notice}
      header={
        <TripHeader
          onStep={id =>
            guard.guard(() => navigation.replaceParams({tripId, diveId: id}))
          }
        />
      }
      action={
        <Button
          look="primary"
          label={t('common.save')}
          disabled={!isValid}
          onPress={() => saveAs('planned')}
        />
      }>
      <LeaveSheet
        guard={guard}
        title={isNew ? t('leave.newDive') : undefined}
        canSave={isValid}
        notice={notice}
        onSave={() => saveAs('planned')}
        onDiscard={() => dropEdits(diveId)}>
        {original.status === 'draft' && (
          <Button
            label={t('leave.keepDraft')}
            onPress={() => saveAs('draft')}
          />
        )}
      </LeaveSheet>
    </Planner>
  );
};
