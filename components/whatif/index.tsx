import {useState} from 'react';
import {View} from 'react-native';
import {variationsOf} from '../../engine';
import {useLineup} from '../../state/lineup';
import {useDiveIds, usePlannedDive} from '../../state/open-dive';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {OpenerRow} from '../generic/Opener';
import type {Editing} from '../planner/editing';
import {useRoutes} from '../routes';
import type {SolverName} from './solver-text';
import {SolverSheet} from './SolverSheet';
import {areValidExtras, WhatIfs} from './WhatIfs';

/** The planner's questions about other dives than the one entered. */
export const Explore = (editing: Editing) => {
  const {dive, member} = editing;
  const {t} = useLocale();
  const navigation = useRoutes();
  const ids = useDiveIds();
  const tripDive = usePlannedDive();
  const {lineup, isPinned} = useLineup(dive);
  const [sheet, setSheet] = useState<'whatIf' | SolverName>();
  const close = () => setSheet(undefined);

  const cannotAsk = !tripDive || tripDive.blockedBy !== null;
  const isRepetitive = tripDive?.starts.some(each => each.intervalMin !== null);
  const cases = variationsOf(dive, member).length;
  const pinned = lineup.length - (isPinned ? 0 : 1);
  const hasError = !areValidExtras(dive.options);
  return (
    <View>
      <OpenerRow
        label={t('whatIf.title')}
        value={
          hasError ? t('plan.checkInput') : t('whatIf.cases', {count: cases})
        }
        tone={hasError ? 'danger' : undefined}
        disabled={cannotAsk && !hasError}
        onPress={() => setSheet('whatIf')}
      />
      <OpenerRow
        label={t('compare.title')}
        value={pinned ? t('compare.pinned', {count: pinned}) : undefined}
        disabled={cannotAsk}
        onPress={() => navigation.navigate('Compare', {...ids, member})}
      />
      {isPinned && <Note announce kind="info" text={t('compare.pinnedHint')} />}
      <OpenerRow
        label={t('range.title')}
        disabled={cannotAsk}
        onPress={() => navigation.navigate('Range', {...ids, member})}
      />
      <OpenerRow
        label={t('longest.title')}
        disabled={cannotAsk}
        onPress={() => setSheet('longest')}
      />
      {isRepetitive && (
        <OpenerRow
          label={t('shortest.title')}
          onPress={() => setSheet('shortest')}
        />
      )}

      {sheet === 'whatIf' && <WhatIfs {...editing} onClose={close} />}
      {(sheet === 'longest' || sheet === 'shortest') && (
        <SolverSheet solver={sheet} member={member} onClose={close} />
      )}
    </View>
  );
};
