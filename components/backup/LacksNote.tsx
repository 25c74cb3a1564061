import {gapsIn} from '../../models/gaps';
import type {Records} from '../../models/library';
import {USER_COLLECTIONS} from '../../models/notices';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';

interface Props {
  records: Records;
  /** Collections that are known to be incomplete, even if nothing refers to what they lack. */
  damaged?: string[];
}

/** Says what a backup is without, if anything. */
export const LacksNote = ({records, damaged = []}: Props) => {
  const {t, f} = useLocale();
  const gaps = gapsIn(records);
  const lacks = USER_COLLECTIONS.filter(
    each => gaps[each] || damaged.includes(each),
  ).map(
    each =>
      t(`storage.collections.${each}`) +
      (gaps[each] ? ` (${f.number(gaps[each])})` : ''),
  );
  return (
    lacks.length > 0 && (
      <Note
        kind="caution"
        title={t('backup.lacks', {collection: lacks.join(f.dot)})}
        text={t('backup.lacksText')}
      />
    )
  );
};
