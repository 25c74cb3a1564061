import {type ReactNode, useState} from 'react';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';

const PAGE = 20;

interface Props<T> {
  items: T[];
  /** How many show at first. */
  first?: number;
  children(item: T, index: number): ReactNode;
}

/** The first items of a list that can be very long, with more on request. */
export const ShortList = <T,>({items, first = PAGE, children}: Props<T>) => {
  const {t, f} = useLocale();
  const [shown, setShown] = useState(first);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <LinkButton
          icon="down"
          label={t('backup.more', {number: f.number(items.length - shown)})}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
};
