import {useMemo} from 'react';
import {planOf, stopTimeMin, type TripDive} from '../../engine';
import type {Trip} from '../../models/trip';
import {divedChanges, restsOnDived} from '../../state/dived-changes';
import {useDivers} from '../../state/library';
import {useTripsAndDives} from '../../state/open-trip';
import type {PlanChange} from '../../state/plan-changes';
import {useWork} from '../../state/work';
import {type Locale, useLocale} from '../generic/locale';
import {Flag, Note} from '../generic/Note';
import {dayAndTime} from '../plan/history-text';
import {diveName, diverName} from '../plan/names';
import {limitText} from '../plan/plan-text';
import {warningsOf} from '../plan/team-warnings';

const DIVES_LISTED = 3;

/** Those of a diver's figures that read differently now. */
const differences = (locale: Locale, change: PlanChange, member: number) => {
  const {t, f} = locale;
  const figuresOf = (tripDive: TripDive) => {
    const plan = planOf(tripDive, member);
    return {
      start: f.clock(tripDive.startMin),
      runTime: plan ? f.time(plan.totalRunTimeMin) : t('plan.noPlan'),
      stops: plan && f.time(plan.kind === 'deco' ? stopTimeMin(plan) : 0),
      limit: plan?.kind === 'noStop' && limitText(locale, plan.noStopLimitMin),
      cns: plan && f.load(plan.cnsPct),
    };
  };
  const [was, now] = [figuresOf(change.before), figuresOf(change.after)];
  return (['start', 'runTime', 'stops', 'limit', 'cns'] as const).flatMap(key =>
    was[key] && now[key] && was[key] !== now[key]
      ? t(`dived.changed.${key}`, {was: was[key], now: now[key]})
      : [],
  );
};

/** What the dives as dived have changed for those still to come, and for flying. */
export const DivedChanges = ({trip}: {trip: Trip}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const divers = useDivers();
  const library = useTripsAndDives();
  const changes = useWork(
    useMemo(
      () =>
        restsOnDived(trip, library) ? () => divedChanges(trip, library) : null,
      [trip, library],
    ),
  );
  if (!changes) {
    return null;
  }
  const labelled = (label: string, value: string) =>
    t('common.labelled', {label, value});
  const dives = changes.dives.flatMap(change => {
    const {results} = change.after;
    const all = results.map((_, member) => differences(locale, change, member));
    // The diver for whom most has changed, and the lead if that is alike.
    const most = Math.max(...all.map(each => each.length));
    const member = all.findIndex(each => each.length === most);
    const who =
      member > 0
        ? f.dot + diverName(locale, divers, results[member].diverId)
        : '';
    return most > 0
      ? labelled(diveName(locale, change.after) + who, all[member].join(f.dot))
      : [];
  });
  const dangers = changes.dives.flatMap(({after, gained}) =>
    warningsOf(locale, divers, gained, 'danger').map(({title}) =>
      labelled(diveName(locale, after), title),
    ),
  );
  const {flying} = changes;
  const lines = [
    ...dives.slice(0, DIVES_LISTED),
    dives.length > DIVES_LISTED &&
      t('dived.changed.more', {count: dives.length - DIVES_LISTED}),
    flying &&
      t('dived.changed.flying', {
        was: dayAndTime(locale, flying.wasMin),
        now: dayAndTime(locale, flying.nowMin),
      }),
  ].filter(Boolean);
  return (
    lines.length + dangers.length > 0 && (
      <Note
        kind="info"
        title={t('dived.changed.title')}
        text={lines.join('\n')}>
        {dangers.map((title, index) => (
          <Flag key={index} kind="danger" title={title} />
        ))}
      </Note>
    )
  );
};
