import {useMemo} from 'react';
import {View} from 'react-native';
import {
  type Chain,
  chainFrom,
  chainWith,
  planGradually,
  type RangeSteps,
  slotsWith,
} from '../../engine';
import type {Dive} from '../../models/dive';
import {OpenDive, usePlannedDive} from '../../state/open-dive';
import {useOpenTrip, useTripsAndDives} from '../../state/open-trip';
import {useWork} from '../../state/work';
import {layout} from '../../stylesheets/layout';
import {Calculating} from '../generic/Pending';
import {Screen} from '../generic/Screen';
import type {DiverView, ScreenProps} from '../routes';
import {onDayOf} from './contents';
import {PrintForm} from './PrintForm';

type DiveParams = DiverView & {steps?: RangeSteps; variants?: Dive[]};
type DayParams = {tripId: string; midnightMin: number};

export type PrintParams = DiveParams | DayParams;

const useDay = (chain: Chain | undefined, clockMin: number) => {
  const tripDives = useWork(
    useMemo(() => (chain ? () => planGradually(chain) : null), [chain]),
  );
  return useMemo(
    () => tripDives && {tripDives, day: onDayOf(tripDives, clockMin)},
    [tripDives, clockMin],
  );
};

const Waiting = () => (
  <Screen>
    <View style={layout.padded}>
      <Calculating />
    </View>
  </Screen>
);

const PrintDay = ({tripId, midnightMin}: DayParams) => {
  const dives = useDay(useOpenTrip(tripId)?.chain, midnightMin);
  return dives ? <PrintForm {...dives} /> : <Waiting />;
};

/** The open dive with its unsaved edits, in the day that they would make. A quick plan stands alone. */
const PrintDive = ({params}: {params: DiveParams}) => {
  const open = usePlannedDive();
  const stored = useOpenTrip(params.tripId);
  const library = useTripsAndDives();
  const chain = useMemo(() => {
    if (!open) {
      return undefined;
    }
    return stored
      ? chainWith(
          stored.trip,
          library,
          slotsWith(stored.chain, open.dive, params),
        )
      : chainFrom(open, [open]);
  }, [open, stored, library, params]);
  const dives = useDay(chain, open?.startMin ?? 0);
  return open && dives ? (
    <PrintForm
      {...dives}
      dive={dives.tripDives.find(each => each.id === open.id)}
      diverId={open.dive.team[params.member].diverId}
      steps={params.steps}
      variants={params.variants}
    />
  ) : (
    <Waiting />
  );
};

export const PrintScreen = ({route: {params}}: ScreenProps<'Print'>) =>
  'diveId' in params ? (
    <OpenDive value={params}>
      <PrintDive params={params} />
    </OpenDive>
  ) : (
    <PrintDay {...params} />
  );
