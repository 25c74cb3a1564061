import {usePlace} from '../../state/open-dive';
import {Fold} from '../generic/Fold';
import {useLocale} from '../generic/locale';
import type {Editing} from '../planner/editing';
import {LongestBottomTime} from './LongestBottomTime';
import {ShortestInterval} from './ShortestInterval';
import {WhatIfs} from './WhatIfs';

/** The planner's questions about other dives than the one entered. */
export const Explore = (editing: Editing) => {
  const place = usePlace();
  const {t} = useLocale();
  return (
    <>
      <Fold title={t('whatIf.title')} locked={!editing.isValid}>
        <WhatIfs {...editing} />
      </Fold>
      <Fold title={t('longest.title')}>
        <LongestBottomTime {...editing} />
      </Fold>
      {place?.previous && (
        <Fold title={t('shortest.title')}>
          <ShortestInterval {...editing} />
        </Fold>
      )}
    </>
  );
};
