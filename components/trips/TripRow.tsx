import {useIsFocused} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import type {Trip} from '../../models/trip';
import {type TripDays, useTripSummary} from '../../state/summaries';
import {layout} from '../../stylesheets/layout';
import {Thumbnail} from '../chart/Thumbnail';
import {IconButton} from '../generic/Button';
import {Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Row} from '../generic/Row';
import {Text} from '../generic/Text';
import {Today} from './Today';

const FirstProfile = ({trip}: {trip: Trip}) => {
  const summary = useTripSummary(trip, useIsFocused());
  return <Thumbnail outline={summary?.outline ?? []} />;
};

interface Props extends TripDays {
  trip: Trip;
  isToday: boolean;
  onOpen(trip: Trip): void;
  onMenu(trip: Trip): void;
}

export const TripRow = memo(
  ({trip, firstMin, lastMin, isToday, onOpen, onMenu}: Props) => {
    const {t, f} = useLocale();
    return (
      <Row
        picture={<FirstProfile trip={trip} />}
        actions={
          <IconButton
            icon="more"
            tone="muted"
            label={t('common.actionsFor', {name: trip.name})}
            onPress={() => onMenu(trip)}
          />
        }
        onPress={() => onOpen(trip)}>
        <Text bold>{trip.name}</Text>
        <View style={layout.pairs}>
          <Text kind="small">
            {lastMin > firstMin ? f.dates(firstMin, lastMin) : f.date(firstMin)}
          </Text>
          {isToday && <Today />}
        </View>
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
  },
);
