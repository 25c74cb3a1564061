import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {
  type Backup,
  type BackupMerge,
  mergeBackup,
  NO_CHOICES,
} from '../../services/backup-service';
import {useLibrary} from '../../state/library';
import {EditorSheet} from '../generic/EditorSheet';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Text} from '../generic/Text';
import {useSave} from '../generic/useSave';
import {momentText} from './difference-text';
import {DiverOffer} from './DiverOffer';
import {LacksNote} from './LacksNote';
import {OfferCheck} from './OfferCheck';
import {settingsLines} from './settings-text';
import {ShortList} from './ShortList';
import {TripOffer} from './TripOffer';

interface Props {
  backup: Backup;
  onTaken(): void;
  onClose(): void;
}

/** What needs a decision comes first, so that a long list cannot hide it. */
const openFirst = <T,>(items: T[], isOpen: (item: T) => unknown) => [
  ...items.filter(isOpen),
  ...items.filter(item => !isOpen(item)),
];

const hasOffers = ({parts, mixes}: BackupMerge['divers'][number]) =>
  parts.length + mixes.length > 0;

/** Shows what a file holds, and what taking it would do, before anything changes. */
export const OpenedSheet = ({backup, onTaken, onClose}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const library = useLibrary();
  const {save, notice} = useSave();
  const [choices, onChoose] = useState(NO_CHOICES);
  const ownName = t('divers.me');
  const choosing = {choices, onChoose};
  const {changes, trips, divers, unmatched, settings, quickPlan} = useMemo(
    () => mergeBackup(library, backup, choices, ownName),
    [library, backup, choices, ownName],
  );
  const changesAnything = Object.keys(changes).length > 0;
  const differs =
    changesAnything ||
    settings ||
    quickPlan ||
    trips.some(trip => trip.conflict) ||
    divers.some(hasOffers);
  const take = () =>
    save(
      current => ({
        ...mergeBackup(current, backup, choices, ownName).changes,
        keepsStamps: true,
      }),
      onTaken,
      t('handOver.taken'),
    );

  // Who is who comes first, since it decides whether the trips differ.
  const asksWho = divers.some(
    ({isKnown, here}) => !isKnown && (here || unmatched.length > 0),
  );
  const diverOffers = (
    <>
      {divers.length > 0 && <Text kind="heading">{t('divers.title')}</Text>}
      <ShortList
        items={openFirst(divers, diver => !diver.isKnown || hasOffers(diver))}>
        {diver => (
          <DiverOffer
            key={diver.sent.id}
            outcome={diver}
            unmatched={unmatched}
            {...choosing}
          />
        )}
      </ShortList>
    </>
  );

  return (
    <EditorSheet
      title={t('handOver.title')}
      isEdited={false}
      canSave={changesAnything}
      saveLabel={t('handOver.apply')}
      notice={notice}
      onSave={take}
      onClose={onClose}>
      {backup.savedAt && (
        <Text kind="small" tone="muted">
          {t('handOver.savedAt', {time: momentText(locale, backup.savedAt)})}
        </Text>
      )}
      <LacksNote records={backup.library} />
      {!differs && <Note kind="info" text={t('handOver.nothingNew')} />}
      {asksWho && diverOffers}
      {trips.length > 0 && <Text kind="heading">{t('trips.title')}</Text>}
      <ShortList items={openFirst(trips, trip => trip.conflict)}>
        {trip => <TripOffer key={trip.sent.id} outcome={trip} {...choosing} />}
      </ShortList>
      {!asksWho && diverOffers}
      {(settings || quickPlan) && (
        <Text kind="heading">{t('settings.title')}</Text>
      )}
      {settings && (
        <View>
          <OfferCheck
            label={t('handOver.takeSettings')}
            offer={settings}
            {...choosing}
          />
          {settingsLines(locale, backup.library.settings, library.settings).map(
            line => (
              <Text key={line} kind="small" tone="muted">
                {line}
              </Text>
            ),
          )}
        </View>
      )}
      {quickPlan && (
        <OfferCheck
          label={t('handOver.takeQuickPlan')}
          offer={quickPlan}
          {...choosing}
        />
      )}
    </EditorSheet>
  );
};
