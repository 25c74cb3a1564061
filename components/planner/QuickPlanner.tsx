import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {AppState} from 'react-native';
import {atClock} from '../../models/dive';
import {rememberQuickDive} from '../../state/edits/quick-plan';
import {
  type Draft,
  quickPlanIds,
  useDropEdits,
  useEditDive,
} from '../../state/open-dive';
import {useWriteWhenIdle} from '../../state/when-idle';
import {Button} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {OpenerRow} from '../generic/Opener';
import {useLatest} from '../generic/useLatest';
import {useSave} from '../generic/useSave';
import {useRoutes} from '../routes';
import {Planner} from './Planner';
import {QuickHeader} from './QuickHeader';
import {type Purpose, ToTripSheet} from './ToTripSheet';

const TYPING_PAUSE_MS = 400;

/** Stores valid inputs in each pause and on leaving, and gives the notice if that fails. */
const useAutosave = ({dive, original, isValid}: Draft) => {
  const {saveEach, notice} = useSave();
  const dropEdits = useDropEdits();
  const save = useLatest(saveEach);
  const edited = isValid && dive !== original ? dive : null;
  const remember = useCallback(
    () => edited && save.current(rememberQuickDive(edited)),
    [edited, save],
  );
  useWriteWhenIdle(remember, TYPING_PAUSE_MS);
  const onLeave = useEffectEvent(() => {
    remember();
    dropEdits(dive.id);
  });
  useEffect(() => () => onLeave(), []);
  return notice;
};

/** Sharing a card leaves the app too, and must not change the plan. */
const STALE_AFTER_MIN = 10;

/** A plan that was left open during a dive must count that dive afterwards. */
const useStartingNow = (startMin = 0) => {
  const navigation = useRoutes();
  const edit = useEditDive();
  useEffect(() => {
    const listener = AppState.addEventListener('change', state => {
      const {nowMin} = quickPlanIds();
      if (state === 'active' && Math.abs(nowMin - startMin) > STALE_AFTER_MIN) {
        navigation.setParams({nowMin});
        edit(dive => ({...dive, start: atClock(nowMin)}));
      }
    });
    return () => listener.remove();
  }, [navigation, edit, startMin]);
};

/** The planner with no trip, which needs no saving. */
export const QuickPlanner = ({draft}: {draft: Draft}) => {
  const {isValid} = draft;
  const {t} = useLocale();
  const notice = useAutosave(draft);
  const [purpose, setPurpose] = useState<Purpose>();
  useStartingNow(draft.ids.nowMin);
  return (
    <Planner
      draft={draft}
      notice={notice}
      header={<QuickHeader />}
      action={
        <Button
          look="primary"
          label={t('quickPlan.toTrip')}
          disabled={!isValid}
          onPress={() => setPurpose('keep')}
        />
      }
      row={
        <OpenerRow
          label={t('quickPlan.next')}
          disabled={!isValid}
          onPress={() => setPurpose('next')}
        />
      }>
      {purpose && (
        <ToTripSheet purpose={purpose} onClose={() => setPurpose(undefined)} />
      )}
    </Planner>
  );
};
