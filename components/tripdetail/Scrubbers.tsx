import {Fragment} from 'react';
import {type PlannedDive, scrubbersOn} from '../../engine';
import {useDivers} from '../../state/library';
import {Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {diverName} from '../plan/names';

/** How much of each rebreather's fill is used by the end of a dive, and who must repack first. */
export const Scrubbers = ({tripDive}: {tripDive: PlannedDive}) => {
  const divers = useDivers();
  const locale = useLocale();
  const {t, f} = locale;
  const whose = (diverId: string, value: string) =>
    tripDive.dive.team.length > 1
      ? t('common.labelled', {label: diverName(locale, divers, diverId), value})
      : value;
  return scrubbersOn(tripDive).map(
    ({diverId, needsRepack, usedMin, scrubberMin}) => (
      <Fragment key={diverId}>
        {needsRepack && (
          <Flag kind="caution" title={whose(diverId, t('trip.repack'))} />
        )}
        <Pair
          label={whose(diverId, t('trip.scrubber'))}
          value={f.pair('minutes', usedMin, scrubberMin)}
          tone={usedMin > scrubberMin ? 'danger' : undefined}
        />
      </Fragment>
    ),
  );
};
