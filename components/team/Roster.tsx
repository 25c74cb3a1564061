import {View} from 'react-native';
import type {OffTeam} from '../../models/dive';
import {isValidKit} from '../../models/kit';
import {LIMITS} from '../../models/limits';
import {kitFromProfile} from '../../models/profile-fill';
import {hasMixesOf} from '../../models/same-mixes';
import {withBuddy, withLead, withPart} from '../../models/team';
import {useDivers, useGases} from '../../state/library';
import {TextButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {diverName} from '../plan/names';
import type {Editing} from '../planner/editing';
import {DiverRow} from './DiverRow';
import {useSameMixes} from './useSameMixes';

/** Those on the dive, and then those who sit it out. */
export const Roster = (editing: Editing) => {
  const {dive, edit} = editing;
  const locale = useLocale();
  const {t} = locale;
  const divers = useDivers();
  const gases = useGases();
  const sameMixes = useSameMixes(editing);
  const nameOf = (diverId: string) => diverName(locale, divers, diverId);
  const action = (diverId: string, label: string, onPress: () => void) => (
    <TextButton
      label={label}
      spoken={t('common.labelled', {label: nameOf(diverId), value: label})}
      onPress={onPress}
    />
  );
  const setPart = (diverId: string, part: OffTeam['part']) =>
    action(diverId, t(`team.${part}`), () =>
      edit(current => withPart(current, diverId, part)),
    );

  return (
    <View>
      {dive.team.map((kit, member) => (
        <DiverRow
          key={kit.diverId}
          name={nameOf(kit.diverId)}
          tag={
            member === 0 && dive.team.length > 1 ? t('team.lead') : undefined
          }
          kit={kit}>
          {member > 0 &&
            !hasMixesOf(kit, dive.team[0]) &&
            action(kit.diverId, t('team.leadsMixes'), () =>
              sameMixes.copyTo(member),
            )}
          {member > 0 &&
            action(kit.diverId, t('team.makeLead'), () =>
              edit(current => withLead(current, member)),
            )}
          {dive.team.length > 1 &&
            isValidKit(kit) &&
            setPart(kit.diverId, 'satOut')}
        </DiverRow>
      ))}
      {dive.offTeam
        .filter(({part}) => part !== 'assumed')
        .map(({diverId, part, kit: left}) => {
          const diver = divers.find(each => each.id === diverId);
          const kit = left ?? (diver && kitFromProfile(diver, gases));
          return (
            <DiverRow
              key={diverId}
              name={nameOf(diverId)}
              tag={t(`team.${part}`)}>
              {kit &&
                dive.team.length <= LIMITS.buddies &&
                action(diverId, t('team.listed'), () =>
                  edit(current => withBuddy(current, kit)),
                )}
              {setPart(diverId, 'assumed')}
            </DiverRow>
          );
        })}
    </View>
  );
};
