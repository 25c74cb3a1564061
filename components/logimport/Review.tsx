import {useState} from 'react';
import {FlatList} from 'react-native';
import {LIMITS} from '../../models/limits';
import type {Log} from '../../services/log/logged-dive';
import {type ImportRow, targetsFor} from '../../services/log/rows';
import {divesFromLogs, saveLoggedDives} from '../../state/edits/logs';
import {useLibrary} from '../../state/library';
import {Button} from '../generic/Button';
import {type Locale, useLocale} from '../generic/locale';
import type {Message} from '../generic/Note';
import {Screen} from '../generic/Screen';
import {useSave} from '../generic/useSave';
import {useRoutes} from '../routes';
import {useShowTrip} from '../tripdetail/useShowTrip';
import {LogRow} from './LogRow';
import {LogSheet} from './LogSheet';
import {Progress} from './Progress';
import {ReviewHead} from './ReviewHead';
import {type Import, useImport} from './useImport';
import {useProgress} from './useProgress';

const hindrance = (
  {t, f}: Locale,
  {tooMany, unanswered}: Import,
): Message | undefined => {
  if (tooMany > 0) {
    const counts = {most: LIMITS.divesInTrip, over: f.number(tooMany)};
    return {kind: 'caution', text: t('logs.tooMany', counts)};
  }
  return unanswered > 0
    ? {kind: 'caution', text: t('logs.unanswered', {count: unanswered})}
    : undefined;
};

const keyOf = (row: ImportRow) => String(row.logged.number);

/** A file's dives, for the user to confirm. Nothing is stored until then. */
export const Review = ({log, tripId}: {log: Log; tripId?: string}) => {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useRoutes();
  const showTrip = useShowTrip();
  const library = useLibrary();
  const {save, notice} = useSave();
  const {percent, start, cancel} = useProgress();
  const state = useImport(log, tripId);
  const {trip, diverId, rows = [], ticked, decide} = state;
  const [openNumber, setOpenNumber] = useState<number>();
  const open = rows.find(row => row.logged.number === openNumber);

  const add = () =>
    start(divesFromLogs(ticked, {trip, diverId}, library), {
      onDone: dives =>
        save(
          saveLoggedDives(trip, dives),
          () => showTrip({tripId: trip.id, saved: {diveId: dives[0].id}}),
          t('logs.added', {count: dives.length}),
        ).then(cancel),
      onError: error =>
        save(() => {
          throw error;
        }).then(cancel),
    });

  if (percent !== null) {
    return <Progress task="adding" percent={percent} onCancel={cancel} />;
  }
  return (
    <Screen
      undo={null}
      notice={notice ?? hindrance(locale, state)}
      footer={
        state.candidates.every(each => each.knownIn) ? (
          <Button
            look="primary"
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        ) : (
          <Button
            look="primary"
            label={t('logs.add', {count: ticked.length})}
            disabled={!state.canAdd}
            onPress={add}
          />
        )
      }>
      <FlatList
        data={rows}
        keyExtractor={keyOf}
        keyboardShouldPersistTaps="handled"
        removeClippedSubviews={false}
        ListHeaderComponent={<ReviewHead log={log} state={state} />}
        renderItem={({item}) => {
          const {logged, knownIn} = item;
          return (
            <LogRow
              row={item}
              onOpen={() =>
                knownIn && knownIn !== 'file'
                  ? showTrip({tripId: knownIn.id})
                  : setOpenNumber(knownIn ? undefined : logged.number)
              }
              onTick={isTicked => decide(logged.number, {isTicked})}
            />
          );
        }}
      />
      {open && (
        <LogSheet
          row={open}
          targets={targetsFor(state.tripDives, diverId).filter(
            each =>
              each === open.target || !ticked.some(row => row.target === each),
          )}
          mixes={log.mixes}
          onSave={decision => {
            decide(open.logged.number, decision);
            setOpenNumber(undefined);
          }}
          onClose={() => setOpenNumber(undefined)}
        />
      )}
    </Screen>
  );
};
