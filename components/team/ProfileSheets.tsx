import {newDiver} from '../../models/diver';
import {freeName} from '../../models/free-name';
import {isValidKit, type Kit} from '../../models/kit';
import {type Profile, profileWithKit} from '../../models/profile';
import {kitOf} from '../../models/profile-fill';
import {saveDiver} from '../../state/edits/divers';
import {useDivers} from '../../state/library';
import {EditorSheet} from '../generic/EditorSheet';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {useSave} from '../generic/useSave';
import {DiverRow} from './DiverRow';
import {kitChanges} from './kit-changes';
import {KitChanges} from './KitChanges';

interface UseProps {
  kit: Kit;
  refilled: Kit;
  onUse(): void;
  onClose(): void;
}

/** What "Use profile" would change on this dive. */
export const UseProfileSheet = ({kit, refilled, onUse, onClose}: UseProps) => {
  const locale = useLocale();
  const {t} = locale;
  return (
    <EditorSheet
      title={t('refill.use')}
      isEdited={false}
      canSave
      saveLabel={t('refill.replace')}
      onSave={onUse}
      onClose={onClose}>
      <KitChanges changes={kitChanges(locale, kit, refilled)} />
      <Text kind="small" tone="muted">
        {t('refill.kept')}
      </Text>
    </EditorSheet>
  );
};

interface SaveProps {
  kit: Kit;
  /** Without one, the user's own is created. */
  profile?: Profile;
  reason?: string;
  onSaved(diverId: string): void;
  onClose(): void;
}

/** Keeps a kit that was built on a dive for the dives to come. */
export const SaveToProfileSheet = ({
  kit,
  profile,
  reason,
  onSaved,
  onClose,
}: SaveProps) => {
  const locale = useLocale();
  const {t, f} = locale;
  const divers = useDivers();
  const {save, notice} = useSave();
  const before = profile ?? {
    diver: newDiver(freeName(t('divers.me'), divers), [], f.units),
    mixes: [],
  };
  const {diver, mixes} = profileWithKit(before, kit);
  const {name} = diver;
  return (
    <EditorSheet
      title={profile ? t('refill.saveTo', {name}) : t('refill.create', {name})}
      isEdited={false}
      canSave={isValidKit(kit)}
      notice={notice}
      onSave={() =>
        save(
          saveDiver(diver, mixes, profile ? undefined : kit.diverId),
          () => onSaved(diver.id),
          profile && t('refill.saved', {name}),
        )
      }
      onClose={onClose}>
      {profile ? (
        <>
          <KitChanges
            changes={kitChanges(locale, kitOf(profile), kitOf({diver, mixes}))}
          />
          <Text kind="small" tone="muted">
            {t('refill.saveText')}
          </Text>
        </>
      ) : (
        <>
          <Text>{reason ?? t('divers.emptyText')}</Text>
          <DiverRow name={name} kit={kit} />
        </>
      )}
    </EditorSheet>
  );
};
