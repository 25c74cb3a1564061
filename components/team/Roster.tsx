import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {CylinderPicture} from '../../assets/CylinderPicture';
import type {OffTeam} from '../../models/dive';
import type {Kit} from '../../models/kit';
import {LIMITS} from '../../models/limits';
import {kitFromProfile} from '../../models/profile-fill';
import {hasMixesOf} from '../../models/same-mixes';
import {withBuddy, withLead, withPart} from '../../models/team';
import {useDivers, useGases} from '../../state/library';
import {layout, useRules} from '../../stylesheets/layout';
import {GAP} from '../../stylesheets/metrics';
import {TextButton} from '../generic/Button';
import {Tag} from '../generic/Chip';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {gasAndSize} from '../plan/gas-names';
import {diverName, gradientsName} from '../plan/names';
import type {Editing} from '../planner/editing';
import {useSameMixes} from './useSameMixes';

interface RowProps {
  name: string;
  tag?: string;
  /** For someone on the team. */
  kit?: Kit;
}

/** Its children are the words to tap. */
const DiverRow = ({name, tag, kit, children}: PropsWithChildren<RowProps>) => {
  const locale = useLocale();
  const {t} = locale;
  const rules = useRules();
  const cylinder = kit?.gases[0].cylinders[0];
  return (
    <View style={[styles.row, rules.below]}>
      {cylinder && (
        <CylinderPicture
          tone="label"
          volumeL={cylinder.volumeL}
          rig={cylinder.rig}
        />
      )}
      <View style={layout.fill}>
        <View style={layout.wrap}>
          <Text bold style={layout.shrink}>
            {name}
          </Text>
          {tag !== undefined && <Tag label={tag} />}
          {kit?.rebreather && <Tag label={t('loop.title')} />}
          {kit && (
            <Text kind="small" tone="muted">
              {`${t('plan.gf')} ${gradientsName(kit)}`}
            </Text>
          )}
        </View>
        {kit && (
          <Text kind="small">
            {kit.gases.map(gas => gasAndSize(locale, gas)).join(', ')}
          </Text>
        )}
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
};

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
          {dive.team.length > 1 && setPart(kit.diverId, 'satOut')}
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

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GAP, minHeight: 74, paddingTop: 8},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 20},
});
