import {useState} from 'react';
import {LIMITS} from '../../models/limits';
import {withBuddies} from '../../models/refill';
import {withDiverId} from '../../models/team';
import {useDivers, useGases} from '../../state/library';
import {Button, LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import type {Editing} from '../planner/editing';
import {AddBuddySheet} from './AddBuddySheet';
import {Comparison} from './Comparison';
import {SaveToProfileSheet} from './ProfileSheets';
import {Roster} from './Roster';

interface Props {
  editing: Editing;
  onClose(): void;
}

/** Who is on the dive, and whether they share one schedule. Each tap edits the dive at once. */
export const TeamSheet = ({editing, onClose}: Props) => {
  const {dive, edit, changeOptions} = editing;
  const {t} = useLocale();
  const divers = useDivers();
  const gases = useGases();
  const [isAdding, setAdding] = useState(false);
  const back = () => setAdding(false);
  const [lead] = dive.team;
  const hasBuddies = dive.team.length > 1;
  const isShared = dive.options.sharedSchedule;

  // The first profile is taken for the user's own, so a buddy's cannot be it.
  if (isAdding && divers.length === 0) {
    return (
      <SaveToProfileSheet
        kit={lead}
        reason={t('team.needsProfile')}
        onSaved={id => edit(current => withDiverId(current, lead.diverId, id))}
        onClose={back}
      />
    );
  }
  if (isAdding) {
    return (
      <AddBuddySheet
        dive={dive}
        onAdd={(buddies, takesLeadsMixes) => {
          back();
          edit(current =>
            withBuddies(current, buddies, gases, takesLeadsMixes),
          );
        }}
        onClose={back}
      />
    );
  }
  return (
    <Sheet
      title={t('team.title')}
      onClose={onClose}
      footer={
        hasBuddies ? (
          <>
            <Button
              look={isShared ? 'secondary' : 'primary'}
              label={t(isShared ? 'team.useSeparate' : 'team.useShared')}
              onPress={() => {
                onClose();
                changeOptions({sharedSchedule: !isShared});
              }}
            />
            <Button label={t('common.done')} onPress={onClose} />
          </>
        ) : (
          <Button
            look="primary"
            label={t('team.add')}
            onPress={() => setAdding(true)}
          />
        )
      }>
      <Roster {...editing} />
      {hasBuddies && dive.team.length <= LIMITS.buddies && (
        <LinkButton
          icon="plus"
          label={t('team.add')}
          onPress={() => setAdding(true)}
        />
      )}
      {hasBuddies && <Comparison isShared={isShared} />}
      {divers.length > dive.team.length && (
        <Text kind="small" tone="muted">
          {t('team.about')}
        </Text>
      )}
    </Sheet>
  );
};
