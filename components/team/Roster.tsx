import {View} from 'react-native';
import type {Dive} from '../../models/dive';
import type {DiverProfile} from '../../models/diver';
import {LIMITS} from '../../models/limits';
import {kitFromProfile} from '../../models/profile-fill';
import {type Part, partIn, withBuddy} from '../../models/team';
import {useDivers, useGases} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {LinkButton} from '../generic/Button';
import {Choice} from '../generic/Choice';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import type {Editing} from '../planner/editing';
import {useRoutes} from '../routes';

const PARTS = ['listed', 'assumed', 'satOut'] as const;

interface PartProps {
  name: string;
  part: Part;
  isFull: boolean;
  onChange(part: Part): void;
}

const PartChoice = ({name, part, isFull, onChange}: PartProps) => {
  const {t} = useLocale();
  const parts = isFull && part !== 'listed' ? PARTS.slice(1) : PARTS;
  return (
    <Choice
      label={name}
      options={parts.map(value => ({value, label: t(`team.${value}`)}))}
      value={part}
      onChange={onChange}
    />
  );
};

/** What part each other diver has in this dive. */
export const Roster = ({dive, edit}: Editing) => {
  const divers = useDivers();
  const {t} = useLocale();
  const navigation = useRoutes();
  const gases = useGases();
  const others = divers.filter(diver => diver.id !== dive.team[0].diverId);
  const isFull = dive.team.length > LIMITS.buddies;

  const withPart = (current: Dive, diver: DiverProfile, part: Part) => {
    if (part === partIn(current, diver.id)) {
      return current;
    }
    const diverId = diver.id;
    const isOther = (each: {diverId: string}) => each.diverId !== diverId;
    return part === 'listed'
      ? withBuddy(current, kitFromProfile(diver, gases))
      : {
          ...current,
          team: current.team.filter(isOther),
          offTeam: [
            ...current.offTeam.filter(isOther),
            {diverId, part, kit: null},
          ],
        };
  };

  return (
    <View style={layout.tightStack}>
      {others.map(diver => (
        <PartChoice
          key={diver.id}
          name={diver.name}
          part={partIn(dive, diver.id)}
          isFull={isFull}
          onChange={part => edit(current => withPart(current, diver, part))}
        />
      ))}
      <Text kind="small" tone="muted">
        {t(others.length ? 'team.about' : 'team.nobody', {
          most: LIMITS.buddies,
        })}
      </Text>
      <LinkButton
        icon="plus"
        label={t('divers.new')}
        onPress={() => navigation.navigate('DiverEditor', {})}
      />
    </View>
  );
};
