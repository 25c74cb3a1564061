import {useState} from 'react';
import {newId} from '../../models/ids';
import {byId} from '../../models/library';
import {useLibrary, useTrips} from '../../state/library';
import {OpenDive, quickPlanIds} from '../../state/open-dive';
import {FormScroll} from '../generic/FormScroll';
import {useLocale} from '../generic/locale';
import {Picker} from '../generic/Picker';
import {Screen} from '../generic/Screen';
import {Terms} from '../generic/Terms';
import {Text} from '../generic/Text';
import {diveName} from '../plan/names';
import type {ScreenProps} from '../routes';
import {useNowMin} from '../trips/useNowMin';
import {Limits} from './Limits';
import {useOpenCell} from './useOpenCell';

export type NoStopParams = {
  tripId?: string;
  afterDiveId?: string;
};

/** No trip has these ids, since ids hold no spaces. */
const NOW = 'tissues now';
const CLEAN = 'clean tissues';

export const NoStopScreen = ({route: {params}}: ScreenProps<'NoStop'>) => {
  const locale = useLocale();
  const {t, f} = locale;
  const trips = useTrips().filter(each => each.diveIds.length > 0);
  const dives = byId(useLibrary().dives);
  const [{tripId, afterDiveId}, setAfter] = useState<NoStopParams>(params);
  const [diverId, setDiverId] = useState<string>();
  const nowMin = useNowMin();
  const [diveId] = useState(newId);
  const trip = trips.find(({id}) => id === tripId);
  const afterId = afterDiveId ?? trip?.diveIds.at(-1);
  // The table is that of a new dive in this place, which a cell then opens.
  const ids = trip
    ? {tripId: trip.id, diveId, afterDiveId: afterId}
    : {...quickPlanIds(), nowMin, isRested: tripId === CLEAN};
  const open = useOpenCell(ids, trip);

  return (
    <Screen>
      <FormScroll>
        <Text kind="title">{t('noStop.title')}</Text>
        {trips.length > 0 && (
          <Picker
            label={t('noStop.tissues')}
            options={[
              {value: NOW, label: t('noStopTable.now')},
              {value: CLEAN, label: t('noStop.clean')},
              ...trips
                .map(({id, name}) => ({value: id, label: name}))
                .reverse(),
            ]}
            value={tripId ?? NOW}
            onChange={id => setAfter({tripId: id})}
          />
        )}
        {trip && (
          <Picker
            label={t('noStop.after')}
            options={trip.diveIds.map((id, index) => ({
              value: id,
              label: `${index + 1}${f.dot}${diveName(locale, {
                dive: dives.get(id) ?? null,
                index,
              })}`,
            }))}
            value={afterId}
            onChange={id => setAfter({tripId, afterDiveId: id})}
          />
        )}
        <OpenDive value={ids}>
          <Limits
            key={[afterId, diverId].join()}
            diverId={diverId}
            onDiver={setDiverId}
            onOpen={open}
          />
        </OpenDive>
        <Terms />
      </FormScroll>
    </Screen>
  );
};
