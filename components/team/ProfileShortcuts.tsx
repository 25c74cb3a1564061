import {useState} from 'react';
import {View} from 'react-native';
import {hasMoreThanProfile} from '../../models/profile';
import {refilledKit} from '../../models/refill';
import {hasMixesOf} from '../../models/same-mixes';
import {withDiverId} from '../../models/team';
import {layout} from '../../stylesheets/layout';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {type Editing, useEditing} from '../planner/editing';
import {SaveToProfileSheet, UseProfileSheet} from './ProfileSheets';
import {useProfile} from './useProfile';
import {useSameMixes} from './useSameMixes';

const Shortcuts = (editing: Editing) => {
  const {dive, kit, member, edit, changeKit} = editing;
  const {t} = useLocale();
  const profile = useProfile(kit.diverId);
  const sameMixes = useSameMixes(editing);
  const [open, setOpen] = useState<'use' | 'save'>();
  const close = () => setOpen(undefined);
  const name = profile?.diver.name;
  const refilled = profile
    ? refilledKit(kit, profile.diver, profile.mixes)
    : kit;
  const differs = refilled !== kit;
  const isUnread = Object.values(kit).some(Number.isNaN);

  return (
    <View>
      {member > 0 && !hasMixesOf(kit, dive.team[0]) && (
        <LinkButton
          icon="copy"
          label={sameMixes.label}
          onPress={() => sameMixes.copyTo(member)}
        />
      )}
      {differs && (
        <Text kind="small" tone="muted">
          {t('refill.differs', {name})}
        </Text>
      )}
      <View style={[layout.pairs, layout.spread]}>
        {differs && (
          <LinkButton
            icon="undo"
            label={t('refill.use')}
            disabled={isUnread}
            onPress={() => setOpen('use')}
          />
        )}
        {(!profile || differs || hasMoreThanProfile(kit, profile)) && (
          <LinkButton
            icon="diver"
            label={t('refill.save')}
            disabled={!editing.isValid}
            onPress={() => setOpen('save')}
          />
        )}
      </View>
      {open === 'use' && (
        <UseProfileSheet
          kit={kit}
          refilled={refilled}
          onUse={() => {
            close();
            changeKit(refilled, t('refill.used', {name}));
          }}
          onClose={close}
        />
      )}
      {open === 'save' && (
        <SaveToProfileSheet
          kit={kit}
          profile={profile}
          onSaved={diverId => {
            close();
            edit(current => withDiverId(current, kit.diverId, diverId));
          }}
          onClose={close}
        />
      )}
    </View>
  );
};

/** Copies between the shown diver's kit, the lead's mixes and the profile. */
export const ProfileShortcuts = () => {
  const editing = useEditing();
  return editing && <Shortcuts {...editing} />;
};
