import {View} from 'react-native';
import {LIMITS} from '../../models/limits';
import {isSkipped, type Log} from '../../services/log/logged-dive';
import {layout, useRules} from '../../stylesheets/layout';
import {Aside} from '../generic/Aside';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Calculating} from '../generic/Pending';
import {Text} from '../generic/Text';
import {Clock} from './Clock';
import {Destination} from './Destination';
import {GasQuestion} from './GasQuestion';
import {skippedMessage} from './log-text';
import type {Import} from './useImport';

const Ticks = ({state, fresh}: {state: Import; fresh: number}) => {
  const {t, f} = useLocale();
  const {ticked, trip, choices, choose} = state;
  const matched = state.rows?.filter(row => row.target && !row.knownIn) ?? [];
  const allFit =
    trip.diveIds.length + fresh - matched.length <= LIMITS.divesInTrip;
  const isFull = ticked.length === fresh || choices.ticks === 'all';
  const tickAll = t(allFit ? 'logs.tickAll' : 'logs.tickFitting');
  const byNumber = Object.fromEntries(
    Object.entries(choices.byNumber ?? {}).map(([number, decision]) => [
      number,
      {...decision, isTicked: undefined},
    ]),
  );
  return (
    <>
      {!allFit && (
        <Note kind="info" text={t('logs.limit', {most: LIMITS.divesInTrip})} />
      )}
      <Aside
        text={t('logs.ticked', {
          ticked: f.number(ticked.length),
          total: f.number(fresh),
        })}
        label={isFull ? t('logs.tickNone') : tickAll}
        onPress={() => choose({ticks: isFull ? 'none' : 'all', byNumber})}
      />
    </>
  );
};

/** All that holds for the whole file. */
export const ReviewHead = ({log, state}: {log: Log; state: Import}) => {
  const locale = useLocale();
  const {t} = locale;
  const rules = useRules();
  const {candidates, choices, choose, rematch} = state;
  const skipped = log.dives.filter(isSkipped);
  const fresh = candidates.filter(each => !each.knownIn);
  const withoutGas = fresh.filter(({logged}) => logged.lacksGas);
  return (
    <View style={[layout.padded, rules.below]}>
      <Text kind="title">{t('logs.title')}</Text>
      {skipped.length > 0 && <Note {...skippedMessage(locale, skipped)} />}
      {fresh.length === 0 ? (
        <Note kind="info" text={t('logs.allKnown')} />
      ) : (
        <>
          <Clock
            isUtc={log.isUtc}
            loggedMin={fresh[fresh.length - 1].logged.startMin}
            shiftMin={choices.shiftMin}
            onChange={shiftMin => rematch({shiftMin})}
          />
          <Destination state={state} />
        </>
      )}
      {withoutGas.length > 0 && (
        <>
          <Note
            kind="caution"
            title={t('logs.noGas', {count: withoutGas.length})}
            text={t('logs.noGasText')}
          />
          <GasQuestion
            mixes={log.mixes}
            value={choices.mix}
            onChange={mix => choose({mix})}
          />
        </>
      )}
      {!state.rows && <Calculating />}
      {state.rows && fresh.length > 1 && (
        <Ticks state={state} fresh={fresh.length} />
      )}
    </View>
  );
};
