import type {PropsWithChildren} from 'react';
import {surfacePressureBar} from '../../engine';
import {isInRange, RANGES} from '../../models/limits';
import {ALTITUDE_FROM_M, type Trip} from '../../models/trip';
import {Choice} from '../generic/Choice';
import {Fields} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {NumberField} from '../generic/NumberField';

type Site = Pick<Trip, 'elevationM' | 'arrival'>;

interface Props {
  value: Site;
  /** Of the first dive, from which the arrival is counted back. */
  startMin: number;
  onChange(change: Partial<Site>): void;
}

/** A site's elevation and, above 300 m, since when the divers are there. Children go beside the elevation. */
export const SiteFields = ({
  value: {elevationM, arrival},
  startMin,
  onChange,
  children,
}: PropsWithChildren<Props>) => {
  const {t, f} = useLocale();
  const isHigh = elevationM > ALTITUDE_FROM_M;
  // The arrival stays put while dives move, so it may be any time before or after.
  const hours = arrival ? Math.max(0, startMin - arrival.clockMin) / 60 : 0;
  const {arrivalHours} = RANGES;
  return (
    <>
      <Fields>
        {children}
        <NumberField
          label={t('fields.elevationM')}
          hint={
            isInRange(elevationM, RANGES.elevationM)
              ? f.surfacePressure(surfacePressureBar(elevationM))
              : undefined
          }
          range={RANGES.elevationM}
          value={elevationM}
          onChange={metres => onChange({elevationM: metres})}
        />
      </Fields>
      {isHigh && (
        <Choice
          label={t('trip.arrival')}
          hint={arrival ? undefined : t('trip.acclimatisedHint')}
          options={(['isAcclimatised', 'hasArrived'] as const).map(value => ({
            value,
            label: t(`trip.${value}`),
          }))}
          value={arrival ? 'hasArrived' : 'isAcclimatised'}
          onChange={choice =>
            onChange({
              arrival:
                choice === 'hasArrived'
                  ? arrival ?? {fromElevationM: 0, clockMin: startMin}
                  : null,
            })
          }
        />
      )}
      {isHigh && arrival && (
        <Fields>
          <NumberField
            label={t('fields.fromElevationM')}
            range={RANGES.elevationM}
            value={arrival.fromElevationM}
            onChange={fromElevationM =>
              onChange({arrival: {...arrival, fromElevationM}})
            }
          />
          <NumberField
            label={t('fields.hours')}
            range={{
              ...arrivalHours,
              max: Math.max(arrivalHours.max, hours || 0),
            }}
            value={hours}
            onChange={typed =>
              onChange({arrival: {...arrival, clockMin: startMin - typed * 60}})
            }
          />
        </Fields>
      )}
    </>
  );
};
