import {useIsFocused} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import {midnightOf, tripStartMin} from '../../models/clock';
import type {Trip} from '../../models/trip';
import {useTripSummary} from '../../state/summaries';
import {layout} from '../../stylesheets/layout';
import {Thumbnail} from '../chart/Thumbnail';
import {IconButton} from '../generic/Button';
import {Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Row} from '../generic/Row';
import {Text} from '../generic/Text';

interface Props {
  trip: Trip;
  onOpen(trip: Trip): void;
  onMenu(trip: Trip): void;
}

export const TripRow = memo(({trip, onOpen, onMenu}: Props) => {
  const {t, f} = useLocale();
  const isFocused = useIsFocused();
  const summary = useTripSummary(trip, isFocused);
  const startMin = tripStartMin(trip);
  const endMin = summary?.surfacingsMin.at(-1) ?? startMin;
  return (
    <Row
      picture={<Thumbnail outline={summary?.outline ?? []} />}
      actions={
        <IconButton
          icon="more"
          tone="muted"
          label={t('common.actionsFor', {name: trip.name})}
          onPress={() => onMenu(trip)}
        />
      }
      onPress={() => onOpen(trip)}>
      <Text bold numberOfLines={2}>
        {trip.name}
      </Text>
      <Text kind="small">
        {midnightOf(endMin) > startMin
          ? f.dates(startMin, endMin)
          : f.date(startMin)}
      </Text>
      <View style={[layout.pairs, layout.spread]}>
        <Pair
          label={t('fields.elevationM')}
          value={f.elevation(trip.elevationM)}
        />
        <Text kind="small" bold>
          {t('dive.count', {count: trip.diveIds.length})}
        </Text>
      </View>
    </Row>
  );
});
