import {useCallback} from 'react';
import {View} from 'react-native';
import type {Dive} from '../../models/dive';
import {type Edit, useLibrary} from '../../state/library';
import {planChanges} from '../../state/plan-changes';
import {useWork} from '../../state/work';
import {layout} from '../../stylesheets/layout';
import {Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Pending} from '../generic/Pending';
import {diveNames} from '../plan/names';
import {PlanChanges} from '../settings/PlanChanges';

interface Props {
  dives: Dive[];
  /** Memoised. Null until an heir is chosen. */
  edit: Edit | null;
}

/** The dives that change hands, by trip, and what becomes of their plans. */
export const Handover = ({dives, edit}: Props) => {
  const locale = useLocale();
  const library = useLibrary();
  const {trips} = library;
  const start = useCallback(
    () => planChanges(library, {...library, ...edit?.(library)}),
    [library, edit],
  );
  const changes = useWork(edit && start);
  return trips.map(({id, name}) => {
    const own = dives.filter(dive => dive.tripId === id);
    const changed = changes?.get(id);
    return (
      (own.length > 0 || Boolean(changed?.length)) && (
        <View key={id} style={layout.tightStack}>
          <Pair label={name} value={diveNames(locale, own, trips)} />
          {edit && (
            <Pending>{changed && <PlanChanges changes={changed} />}</Pending>
          )}
        </View>
      )
    );
  });
};
