import {dequal} from 'dequal';
import {waterOf} from '../../engine/pressure';
import {deepestM} from '../../models/levels';
import {differsFromProfile, kitFromProfile} from '../../models/profile-fill';
import {carrying} from '../../models/team';
import {ALTITUDE_FROM_M} from '../../models/trip';
import {useDivers, useGases} from '../../state/library';
import {usePlace} from '../../state/open-dive';
import {useOpenTrip} from '../../state/open-trip';
import {GradientFields} from '../divereditor/PersonalFields';
import {Aside} from '../generic/Aside';
import {LinkButton} from '../generic/Button';
import {Fields} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {TextField} from '../generic/TextField';
import {diverName} from '../plan/names';
import {DiverPicker} from './DiverPicker';
import type {Editing} from './editing';
import {GasChips} from './GasChips';
import {IntervalFields} from './IntervalFields';
import {LevelFields} from './LevelFields';

/** All that a plain dive needs. */
export const MainFields = (editing: Editing) => {
  const {dive, kit, member, change, changeKit} = editing;
  const {gfLow, gfHigh} = kit;
  const locale = useLocale();
  const {t, f} = locale;
  const divers = useDivers();
  const gases = useGases();
  const place = usePlace();
  const elevationM = useOpenTrip()?.trip.elevationM ?? 0;
  const diver = divers.find(each => each.id === kit.diverId);

  return (
    <>
      <Fields>
        <TextField
          label={t('dive.name')}
          placeholder={t('dive.numbered', {number: dive.order + 1})}
          value={dive.name}
          onChange={name => change({name})}
        />
        <DiverPicker
          diverId={kit.diverId}
          leadId={dive.diverId}
          buddies={dive.buddies}
          onChange={changeKit}
        />
      </Fields>
      {place?.previous && (
        <IntervalFields
          previous={place.previous}
          value={dive.surfaceIntervalMin}
          onChange={surfaceIntervalMin => change({surfaceIntervalMin})}
        />
      )}
      {elevationM > ALTITUDE_FROM_M && dive.waterType === 'salt' && (
        <Aside
          text={t('dive.saltAtAltitude', {elevation: f.elevation(elevationM)})}
          label={t('dive.useFresh')}
          onPress={() => change({waterType: 'fresh'})}
        />
      )}
      <LevelFields {...editing} />
      <GradientFields value={{gfLow, gfHigh}} onChange={changeKit} />
      {place && (
        <GasChips
          kit={kit}
          member={member}
          water={waterOf(place.site.surfaceBar, dive.waterType)}
          depthM={deepestM(dive)}
          onChange={changeKit}
        />
      )}
      {!dequal(kit.gases, dive.gases) && (
        <LinkButton
          icon="copy"
          label={t('team.sameGases', {
            name: diverName(locale, divers, dive.diverId),
          })}
          onPress={() => changeKit(carrying(dive.gases, dive.travelGasId))}
        />
      )}
      {diver && differsFromProfile(kit, diver, gases) && (
        <Aside
          text={t('dive.differs', {name: diver.name})}
          label={t('dive.refill')}
          onPress={() => changeKit(kitFromProfile(diver, gases))}
        />
      )}
    </>
  );
};
