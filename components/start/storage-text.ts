import type {Collection} from '../../services/storage-service';
import type {Locale} from '../generic/locale';

export const cannotReadText = ({t, f}: Locale, collections: Collection[]) =>
  t('storage.cannotRead', {
    collection: collections
      .map(collection => t(`storage.collections.${collection}`))
      .join(f.dot),
  });
