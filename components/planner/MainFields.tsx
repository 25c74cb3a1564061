import {dequal} from 'dequal';
import {waterOf} from '../../engine';
import {deepestM} from '../../models/levels';
import {differsFromProfile, kitFromProfile} from '../../models/profile-fill';
import {ALTITUDE_FROM_M} from '../../models/trip';
import {useDivers, useGases} from '../../state/library';
import {useDiveTrip, usePlace} from '../../state/open-dive';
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
  const elevationM = useDiveTrip()?.trip.elevationM ?? 0;
  const diver = divers.find(each => each.id === kit.diverId);

  return (
    <>
      <Fields>
        <TextField
          label={t('dive.name')}
          placeholder={t('dive.numbered', {
            number: (place?.previous?.index ?? -1) + 2,
          })}
          value={dive.name}
          onChange={name => change({name})}
        />
        <DiverPicker
          diverId={kit.diverId}
          team={dive.team}
          onChange={changeKit}
        />
      </Fields>
      {place?.previous && (
        <IntervalFields
          previous={place.previous}
          start={dive.start}
          onChange={start => change({start})}
        />
      )}
      {elevationM > ALTITUDE_FROM_M && dive.options.waterType === 'salt' && (
        <Aside
          text={t('dive.saltAtAltitude', {elevation: f.elevation(elevationM)})}
          label={t('dive.useFresh')}
          onPress={() => editing.changeOptions({waterType: 'fresh'})}
        />
      )}
      <LevelFields {...editing} />
      <GradientFields value={{gfLow, gfHigh}} onChange={changeKit} />
      {place && (
        <GasChips
          kit={kit}
          member={member}
          options={dive.options}
          water={waterOf(place.site.surfaceBar, dive.options.waterType)}
          depthM={deepestM(dive)}
          onChange={changeKit}
        />
      )}
      {!dequal(kit.gases, dive.team[0].gases) && (
        <LinkButton
          icon="copy"
          label={t('team.sameGases', {
            name: diverName(locale, divers, dive.team[0].diverId),
          })}
          onPress={() => changeKit({gases: dive.team[0].gases})}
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
