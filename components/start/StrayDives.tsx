import {useState} from 'react';
import {View} from 'react-native';
import type {Dive} from '../../models/dive';
import {freeName} from '../../models/free-name';
import {strayDives} from '../../models/gaps';
import type {Trip} from '../../models/trip';
import {deleteStrays, tripForStrays} from '../../state/edits/recovery';
import {useLibrary} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {ShortList} from '../backup/ShortList';
import {IconButton, LinkButton} from '../generic/Button';
import {DeleteSheet} from '../generic/DeleteSheet';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Text} from '../generic/Text';
import {diveName} from '../plan/names';
import {TripSheet} from '../trips/TripSheet';

/** Dives whose trip is lost, regrouped. They get no plan until the user says where it was. */
export const StrayDives = () => {
  const locale = useLocale();
  const {t, f} = locale;
  const {trips, dives} = useLibrary();
  const groups = [...strayDives({trips, dives}).values()];
  const [edited, setEdited] = useState<Trip>();
  const [doomed, setDoomed] = useState<Dive[]>();

  const nameOf = ([dive]: Dive[]) =>
    dive.start.kind === 'clock'
      ? f.date(dive.start.clockMin)
      : diveName(locale, {dive, index: 0});
  const labelOf = (group: Dive[]) =>
    nameOf(group) + f.dot + t('dive.count', {count: group.length});

  return (
    <>
      {groups.length > 0 && (
        <Note kind="caution" title={t('strays.title')} text={t('strays.text')}>
          <ShortList items={groups} first={4}>
            {group => (
              <View key={group[0].tripId} style={layout.row}>
                <View style={layout.fill}>
                  <LinkButton
                    icon="edit"
                    label={labelOf(group)}
                    onPress={() =>
                      setEdited(
                        tripForStrays(
                          group,
                          freeName(nameOf(group), trips),
                          trips,
                        ),
                      )
                    }
                  />
                </View>
                <IconButton
                  icon="trash"
                  tone="muted"
                  label={t('common.deleteNamed', {name: labelOf(group)})}
                  onPress={() => setDoomed(group)}
                />
              </View>
            )}
          </ShortList>
        </Note>
      )}
      {edited && (
        <TripSheet
          purpose="new"
          trip={edited}
          onSaved={() => setEdited(undefined)}
          onClose={() => setEdited(undefined)}
        />
      )}
      {doomed && (
        <DeleteSheet
          name={labelOf(doomed)}
          edit={deleteStrays(doomed)}
          onDeleted={() => setDoomed(undefined)}
          onClose={() => setDoomed(undefined)}>
          <Text>
            {doomed
              .map((dive, index) => diveName(locale, {dive, index}))
              .join(f.dot)}
          </Text>
        </DeleteSheet>
      )}
    </>
  );
};
