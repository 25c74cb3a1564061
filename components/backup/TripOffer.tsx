import {StyleSheet, View} from 'react-native';
import {TRIP_CHOICES, type TripOutcome} from '../../services/backup-service';
import {layout, useRules} from '../../stylesheets/layout';
import {GAP} from '../../stylesheets/metrics';
import {Choice} from '../generic/Choice';
import {Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {differenceLines, momentText} from './difference-text';
import type {Choosing} from './OfferCheck';
import {ShortList} from './ShortList';

const statusOf = ({comparison, conflict, isRegrouped}: TripOutcome) => {
  if (conflict || !comparison) {
    return conflict?.age ?? 'new';
  }
  return isRegrouped || comparison.dives.length ? 'restored' : 'present';
};

/** One of the file's trips: how it stands to this phone's, and what to do about it. */
export const TripOffer = ({
  outcome,
  choices,
  onChoose,
}: Choosing & {outcome: TripOutcome}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const rules = useRules();
  const {sent, comparison, conflict, result} = outcome;
  const {name, changedAt} = comparison?.here ?? result;
  const changed = (at: string | null) =>
    at ? momentText(locale, at) : t('handOver.unknownTime');
  return (
    <View style={[layout.tightStack, rules.below, styles.trip]}>
      <View accessible>
        <Text bold>{name}</Text>
        <Text
          kind="small"
          tone={conflict ? 'caution' : 'muted'}
          bold={!!conflict}>
          {t('dive.count', {count: sent.diveIds.length}) +
            f.dot +
            t(`handOver.${statusOf(outcome)}`)}
        </Text>
        {conflict && (sent.changedAt || changedAt) && (
          <>
            <Pair
              label={t('handOver.inFile')}
              value={changed(sent.changedAt)}
            />
            <Pair label={t('handOver.onPhone')} value={changed(changedAt)} />
          </>
        )}
      </View>
      <ShortList items={differenceLines(locale, outcome)} first={6}>
        {(line, index) => (
          <Text key={index} kind="small">
            {line}
          </Text>
        )}
      </ShortList>
      {conflict && (
        <Choice
          label={t('handOver.whatToDo', {name})}
          hint={t(`handOver.effect.${conflict.choice}`, {name: result.name})}
          options={TRIP_CHOICES.map(value => ({
            value,
            label: t(`handOver.${value}`),
          }))}
          value={conflict.choice}
          onChange={choice =>
            onChoose({
              ...choices,
              trips: new Map(choices.trips).set(sent.id, choice),
            })
          }
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({trip: {paddingBottom: GAP}});
