import {useState} from 'react';
import {View} from 'react-native';
import type {Dive} from '../../models/dive';
import {
  diverNamed,
  type DiverProfile,
  diverSchema,
  nameKey,
  newAir,
  newDiver,
} from '../../models/diver';
import {LIMITS} from '../../models/limits';
import {isOnTeam} from '../../models/team';
import {saveDiver} from '../../state/edits/divers';
import {useDivers} from '../../state/library';
import {Button, LinkButton} from '../generic/Button';
import {Check} from '../generic/Choice';
import {useLocale} from '../generic/locale';
import {Sheet} from '../generic/Sheet';
import {TextField} from '../generic/TextField';
import {useSave} from '../generic/useSave';

interface Props {
  dive: Dive;
  onAdd(buddies: DiverProfile[], takesLeadsMixes: boolean): void;
  onClose(): void;
}

/** Ticks several divers at once. One field finds a diver, or names a new one. */
export const AddBuddySheet = ({dive, onAdd, onClose}: Props) => {
  const {t, f} = useLocale();
  const divers = useDivers();
  const {save, notice} = useSave();
  const [typed, setTyped] = useState('');
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const others = divers
    .filter(({id}) => !isOnTeam(dive, id))
    .sort((a, b) => a.name.localeCompare(b.name));
  const ticked = others.filter(({id}) => tickedIds.includes(id));
  const isOver = dive.team.length + ticked.length > 1 + LIMITS.buddies;
  const name = typed.trim();
  const namesake = diverNamed(name, divers);

  const create = () => {
    const mixes = [newAir()];
    const diver = newDiver(name, mixes, f.units);
    save(saveDiver(diver, mixes), () => {
      setTyped('');
      setTickedIds([...tickedIds, diver.id]);
    });
  };

  return (
    <Sheet
      title={t('team.add')}
      onClose={onClose}
      notice={
        isOver
          ? {kind: 'caution', title: t('team.full', {most: LIMITS.buddies})}
          : notice
      }
      footer={[false, true].map(takesLeads => (
        <Button
          key={String(takesLeads)}
          look={takesLeads ? 'primary' : 'secondary'}
          label={t(takesLeads ? 'team.addOnLeads' : 'team.addOnOwn')}
          disabled={isOver || ticked.length === 0}
          onPress={() => onAdd(ticked, takesLeads)}
        />
      ))}>
      <TextField
        label={t(others.length ? 'team.find' : 'common.name')}
        placeholder={t('divers.namePlaceholder')}
        hint={
          namesake && !others.includes(namesake) ? t('team.already') : undefined
        }
        value={typed}
        onChange={setTyped}
      />
      <View>
        {others
          .filter(
            diver =>
              ticked.includes(diver) ||
              nameKey(diver.name).includes(nameKey(name)),
          )
          .map(diver => (
            <Check
              key={diver.id}
              label={diver.name}
              value={ticked.includes(diver)}
              onChange={isOn =>
                setTickedIds(
                  isOn
                    ? [...tickedIds, diver.id]
                    : tickedIds.filter(id => id !== diver.id),
                )
              }
            />
          ))}
        {!namesake && diverSchema.shape.name.safeParse(name).success && (
          <LinkButton
            icon="plus"
            label={t('refill.create', {name})}
            onPress={create}
          />
        )}
      </View>
    </Sheet>
  );
};
