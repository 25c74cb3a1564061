import {useState} from 'react';
import type {Chain} from '../../engine';
import {canMove, moveDive} from '../../state/edits/dives';
import {useLocale} from '../generic/locale';
import type {Message} from '../generic/Note';
import {useSave} from '../generic/useSave';
import {diveName} from '../plan/names';

/** Reorders a trip's dives, which can be undone. */
export const useMoveDive = (chain: Chain, onMoved?: () => void) => {
  const locale = useLocale();
  const {t} = locale;
  const {save, notice} = useSave();
  const [refusedIn, setRefusedIn] = useState<Chain>();
  const move = (index: number, to: number) => {
    const {id, dive} = chain.slots[index];
    const name = diveName(locale, {dive, index});
    return canMove(chain.slots, index, to)
      ? save(
          moveDive(chain.site.trip.id, id, to),
          onMoved,
          t('trip.moved', {name}),
        )
      : setRefusedIn(chain);
  };
  const refusal: Message | undefined =
    refusedIn === chain ? {kind: 'info', text: t('trip.divedStay')} : undefined;
  return {move, notice: notice ?? refusal};
};
