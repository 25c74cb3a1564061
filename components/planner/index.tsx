import {useEffect, useEffectEvent, useLayoutEffect} from 'react';
import type {Dive} from '../../models/dive';
import {isQuickPlan} from '../../models/quick-plan';
import {
  type DiveIds,
  OpenDive,
  useDraft,
  useEditDive,
  useShowDiver,
} from '../../state/open-dive';
import {useLocale} from '../generic/locale';
import {Screen} from '../generic/Screen';
import type {ScreenProps} from '../routes';
import {QuickPlanner} from './QuickPlanner';
import {TripPlanner} from './TripPlanner';

export type PlannerParams = DiveIds & {
  /** Inputs to open with, as an edit that is not saved yet. */
  preset?: Dive;
};

const OpenPlanner = ({preset}: Pick<PlannerParams, 'preset'>) => {
  const {t} = useLocale();
  const draft = useDraft();
  const edit = useEditDive();
  const adopt = useEffectEvent((dive: Dive) =>
    edit(() => dive, isQuickPlan(dive) ? t('noStop.adopted') : undefined),
  );
  useLayoutEffect(() => preset && adopt(preset), [preset]);
  if (!draft) {
    return <Screen />;
  }
  return isQuickPlan(draft.ids) ? (
    <QuickPlanner draft={draft} />
  ) : (
    // The key gives each dive that is stepped to fields of its own.
    <TripPlanner key={draft.original.id} draft={draft} />
  );
};

export const PlannerScreen = ({route}: ScreenProps<'Planner'>) => {
  const showDiver = useShowDiver();
  useEffect(() => () => showDiver(''), [showDiver]);
  return (
    <OpenDive value={route.params}>
      <OpenPlanner preset={route.params.preset} />
    </OpenDive>
  );
};
