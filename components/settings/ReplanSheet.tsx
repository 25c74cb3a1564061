import {type PropsWithChildren, useCallback, useMemo, useState} from 'react';
import {View} from 'react-native';
import {type Replan, replanned, replanTrips} from '../../state/edits/settings';
import {useLibrary, useTrips} from '../../state/library';
import {planChanges} from '../../state/plan-changes';
import {useWork} from '../../state/work';
import {useRules} from '../../stylesheets/layout';
import {Check} from '../generic/Choice';
import {ConfirmSheet} from '../generic/ConfirmSheet';
import {useLocale} from '../generic/locale';
import {Pending} from '../generic/Pending';
import {Text} from '../generic/Text';
import {PlanChanges} from './PlanChanges';

/** The trips with a dive that `replan` would change. */
export const useTripsToReplan = (replan: Replan) => {
  const {dives} = useLibrary();
  const trips = useTrips();
  return useMemo(() => {
    const changed = dives.filter(dive => replanned(dive, replan) !== dive);
    const ids = new Set(changed.map(({tripId}) => tripId));
    return trips.map(({id}) => id).filter(id => ids.has(id));
  }, [dives, trips, replan]);
};

interface Props {
  title: string;
  /** Memoised. */
  replan: Replan;
  undoLabel: string;
  onClose(): void;
}

/** Changes saved trips, after showing what becomes of their plans. Its children say how. */
export const ReplanSheet = ({
  title,
  replan,
  undoLabel,
  onClose,
  children,
}: PropsWithChildren<Props>) => {
  const {t} = useLocale();
  const rules = useRules();
  const library = useLibrary();
  const trips = useTrips();
  const offered = useTripsToReplan(replan);
  const [chosen, setChosen] = useState(offered);
  const edit = useMemo(() => replanTrips(replan, chosen), [replan, chosen]);
  const changes = useWork(
    useCallback(
      () => planChanges(library, {...library, ...edit(library)}),
      [library, edit],
    ),
  );

  return (
    <ConfirmSheet
      title={title}
      label={t('replan.apply')}
      look="primary"
      edit={changes && chosen.length > 0 ? edit : null}
      undoLabel={undoLabel}
      onSaved={onClose}
      onClose={onClose}>
      {children}
      {offered.length > 1 && (
        <Check
          label={t('replan.allTrips')}
          value={chosen.length === offered.length}
          onChange={isOn => setChosen(isOn ? offered : [])}
        />
      )}
      {trips
        .filter(({id}) => offered.includes(id) || changes?.get(id)?.length)
        .map(({id, name}) => {
          const own = changes?.get(id);
          return (
            <View key={id} style={rules.above}>
              {offered.includes(id) && (
                <Check
                  label={name}
                  value={chosen.includes(id)}
                  onChange={isOn =>
                    setChosen(
                      isOn
                        ? [...chosen, id]
                        : chosen.filter(each => each !== id),
                    )
                  }
                />
              )}
              {!chosen.includes(id) && Boolean(own?.length) && (
                <Text kind="small" tone="muted">
                  {t('replan.follows', {name})}
                </Text>
              )}
              <Pending>{own && <PlanChanges changes={own} />}</Pending>
            </View>
          );
        })}
    </ConfirmSheet>
  );
};
