import {mergeBackup} from '../../../services/backup-service';

const asMap = (answers = {}) => new Map(Object.entries(answers));

/** Opens a library as a backup, with answers given as plain objects. */
export const open = (here, library, {sameAs, trips, offers} = {}) => {
  const merge = mergeBackup(
    here,
    {library, hasSettings: true},
    {sameAs: asMap(sameAs), trips: asMap(trips), offers: asMap(offers)},
  );
  const outcomes = merge.trips.map(({result, comparison, conflict}) => {
    const status = comparison ? 'present' : 'new';
    return `${result.name}: ${
      conflict ? `${conflict.age}, ${conflict.choice}` : status
    }`;
  });
  return {...merge, outcomes, after: {...here, ...merge.changes}};
};
