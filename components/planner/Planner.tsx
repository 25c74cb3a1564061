import {type ReactNode, useRef, useState} from 'react';
import {View} from 'react-native';
import type {Dive} from '../../models/dive';
import {saveDive} from '../../state/edits/dives';
import {
  type Draft,
  useIsDiveEdited,
  useIsDiveValid,
  useReadDive,
  useSetOpenDive,
} from '../../state/open-dive';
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

interface Props extends Pick<Draft, 'original' | 'member'> {
  open: OpenTrip;
}

const WithValidity = ({children}: {children(isValid: boolean): ReactNode}) =>
  children(useIsDiveValid());

/** The frame around the form. It does not follow the inputs, so an edit skips it. */
export const Planner = ({original, member, open}: Props) => {
  const isDiveEdited = useIsDiveEdited();
  const {t} = useLocale();
  const navigation = useRoutes();
  const readDive = useReadDive();
  const setOpenDive = useSetOpenDive();
  const {save, notice} = useSave();
  const [isNew] = useState(!open.trip.diveIds.includes(original.id));
  const guard = useLeaveGuard(isDiveEdited || isNew);
  const form = useRef<Form>(null);
  const results = useRef<View>(null);

  const saveAs = (status: Dive['status']) => () => {
    const dive = readDive() ?? original;
    const saved = status === dive.status ? dive : {...dive, status};
    save(saveDive(saved), () => {
      setOpenDive(saved, true);
      guard.leave();
    });
  };

  return (
    <Screen
      right={
        <WithValidity>
          {isValid => (
            <IconButton
              icon="export"
              tone="onBrand"
              label={t('export.title')}
              disabled={!isValid}
              onPress={() =>
                navigation.navigate('Export', {
                  scope: 'dive',
                  tripId: original.tripId,
                })
              }
            />
          )}
        </WithValidity>
      }
      notice={notice}
      footer={
        <>
          <Status
            member={member}
            onPress={() => form.current?.showErrorOr(results.current)}
          />
          <WithValidity>
            {isValid => (
              <Button
                look="primary"
                label={t('common.save')}
                disabled={!isValid}
                onPress={saveAs('planned')}
              />
            )}
          </WithValidity>
        </>
      }>
      <FormScroll ref={form}>
        <DiveStepper
          open={open}
          diveId={original.id}
          onStep={next => guard.guard(() => setOpenDive(next, true))}
        />
        <DiveForm resultsRef={results} />
      </FormScroll>
      <WithValidity>
        {isValid => (
          <LeaveSheet
            guard={guard}
            title={isNew ? t('leave.newDive') : undefined}
            canSave={isValid}
            notice={notice}
            onSave={saveAs('planned')}
            onDiscard={() => setOpenDive(original, true)}>
            {original.status === 'draft' && (
              <Button label={t('leave.keepDraft')} onPress={saveAs('draft')} />
            )}
          </LeaveSheet>
        )}
      </WithValidity>
    </Screen>
  );
};
