import {useState} from 'react';
import {withStopsIn} from '../../engine';
import {roundDepthM, type UnitSystem} from '../../format/units';
import {withOptions} from '../../models/dive';
import type {Replan} from '../../state/edits/settings';
import {useSettings} from '../../state/library';
import {TextButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Text} from '../generic/Text';
import {ReplanSheet, useTripsToReplan} from './ReplanSheet';

const oneStopM = (units: UnitSystem) => roundDepthM(units, 3, 10);

const stopsIn =
  (units: UnitSystem): Replan =>
  dive => {
    const {units: from, whatIfDepthM} = dive.options;
    if (from === units) {
      return dive;
    }
    const moved = withStopsIn(dive, units);
    return whatIfDepthM === oneStopM(from)
      ? withOptions(moved, {whatIfDepthM: oneStopM(units)})
      : moved;
  };

const STOPS_IN = {metric: stopsIn('metric'), imperial: stopsIn('imperial')};

export const useHasStopsInOtherUnits = () =>
  useTripsToReplan(STOPS_IN[useSettings().units]).length > 0;

/** Moves saved dives onto the stops of the user's units. */
export const StopUnitsSheet = ({onClose}: {onClose(): void}) => {
  const {t} = useLocale();
  const {units} = useSettings();
  return (
    <ReplanSheet
      title={t(`${units}Stops.move`)}
      replan={STOPS_IN[units]}
      undoLabel={t(`${units}Stops.moved`)}
      onClose={onClose}>
      <Text kind="small">{t(`${units}Stops.effect`)}</Text>
    </ReplanSheet>
  );
};

/** Offers that, for as long as there are such dives. */
export const StopUnitsOffer = () => {
  const {t} = useLocale();
  const {units} = useSettings();
  const isDue = useHasStopsInOtherUnits();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {isDue && (
        <Note kind="info" text={t(`${units}Stops.offer`)}>
          <TextButton
            label={t(`${units}Stops.move`)}
            onPress={() => setOpen(true)}
          />
        </Note>
      )}
      {isOpen && <StopUnitsSheet onClose={() => setOpen(false)} />}
    </>
  );
};
