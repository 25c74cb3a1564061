import {useCallback, useMemo, useState} from 'react';
import {View} from 'react-native';
import type {DiverProfile} from '../../models/diver';
import type {Refill} from '../../models/refill';
import {useLibrary} from '../../state/library';
import {hasWarnings} from '../../state/plan-changes';
import {refillChanges, safeRefills, saveRefills} from '../../state/refills';
import {useWork} from '../../state/work';
import {useRules} from '../../stylesheets/layout';
import {Check} from '../generic/Choice';
import {EditorSheet} from '../generic/EditorSheet';
import {type Locale, useLocale} from '../generic/locale';
import {Pending} from '../generic/Pending';
import {Text} from '../generic/Text';
import {useSave} from '../generic/useSave';
import {diveName, diverName} from '../plan/names';
import {PlanChanges} from '../settings/PlanChanges';
import {type KitChange, kitChanges} from '../team/kit-changes';
import {KitChanges} from '../team/KitChanges';

/** Dives that would change in the same way are listed together. */
const grouped = (locale: Locale, divers: DiverProfile[], refills: Refill[]) => {
  const groups = new Map<string, {changes: KitChange[]; members: Refill[]}>();
  for (const refill of refills) {
    const {saved, dive} = refill;
    const changes = dive.team.flatMap((kit, member) => {
      const whose =
        dive.team.length > 1
          ? diverName(locale, divers, kit.diverId) + locale.f.dot
          : '';
      return kit === saved.team[member]
        ? []
        : kitChanges(locale, saved.team[member], kit).map(change => ({
            ...change,
            label: whose + change.label,
          }));
    });
    const key = JSON.stringify(changes);
    const group = groups.get(key) ?? {changes, members: []};
    groups.set(key, group);
    group.members.push(refill);
  }
  return [...groups];
};

interface Props {
  refills: Refill[];
  onClose(): void;
}

/** "Use profile" for many dives at once, after showing what it does to each. */
export const RefillSheet = ({refills: offered, onClose}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const rules = useRules();
  const library = useLibrary();
  const {save, notice} = useSave();
  const [refills] = useState(offered);
  const [chosen, setChosen] = useState<Refill[]>();
  const safe = useWork(
    useCallback(() => safeRefills(library, refills), [library, refills]),
  );
  const ticked = chosen ?? safe;
  const plans = useWork(
    useMemo(
      () => (ticked ? () => refillChanges(library, ticked) : null),
      [library, ticked],
    ),
  );
  const addsDanger = plans?.some(({gained}) => hasWarnings(gained));

  return (
    <EditorSheet
      title={t('refill.title')}
      isEdited={false}
      canSave={Boolean(plans && ticked?.length)}
      saveLabel={t('refill.replace')}
      notice={
        notice ??
        (addsDanger
          ? {kind: 'danger', title: t('refill.addsDanger')}
          : undefined)
      }
      onSave={() =>
        save(saveRefills(ticked ?? []), onClose, t('refill.applied'))
      }
      onClose={onClose}>
      <Text kind="small">{`${t('refill.text')}\n${t('refill.kept')}`}</Text>
      {refills.length > 1 && (
        <Check
          label={t('refill.all')}
          value={ticked?.length === refills.length}
          onChange={isOn => setChosen(isOn ? refills : [])}
        />
      )}
      {grouped(locale, library.divers, refills).map(([key, group]) => (
        <View key={key} style={rules.above}>
          {group.members.map(refill => (
            <Check
              key={refill.dive.id}
              label={diveName(locale, refill)}
              value={Boolean(ticked?.includes(refill))}
              onChange={isOn =>
                setChosen(
                  refills.filter(each =>
                    each === refill ? isOn : ticked?.includes(each),
                  ),
                )
              }
            />
          ))}
          <KitChanges changes={group.changes} />
        </View>
      ))}
      <Text kind="heading">{t('refill.plans')}</Text>
      <Pending>{plans && <PlanChanges changes={plans} />}</Pending>
    </EditorSheet>
  );
};
