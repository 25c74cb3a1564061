import {View} from 'react-native';
import {waterOf} from '../../engine/pressure';
import {deepestM} from '../../models/levels';
import {differsFromProfile, kitFromProfile} from '../../models/profile-fill';
import {isSame} from '../../models/same';
import {carrying, isOnTeam} from '../../models/team';
import {useDivers, useGases} from '../../state/library';
import {usePlace} from '../../state/open-dive';
import {layout} from '../../stylesheets/layout';
import {GradientFields} from '../divereditor/PersonalFields';
import {LinkButton, TextButton} from '../generic/Button';
import {Fields} from '../generic/Field';
import {Picker} from '../generic/Picker';
import {Text} from '../generic/Text';
import {TextField} from '../generic/TextField';
import {useWords} from '../generic/words';
import {diverName} from '../plan/names';
import type {Editing} from './editing';
import {GasChips} from './GasChips';
import {IntervalFields} from './IntervalFields';
import {LevelFields} from './LevelFields';

/** All that a plain dive needs. */
export const MainFields = (editing: Editing) => {
  const {dive, kit, member, change, changeKit} = editing;
  const words = useWords();
  const {t} = words;
  const divers = useDivers();
  const gases = useGases();
  const place = usePlace();
  const diver = divers.find(each => each.id === kit.diverId);
  const fillFrom = (id: string) =>
    divers
      .filter(each => each.id === id)
      .forEach(each => changeKit(kitFromProfile(each, gases)));

  return (
    <>
      <Fields>
        <TextField
          label={t('dive.name')}
          placeholder={t('dive.numbered', {number: dive.order + 1})}
          value={dive.name}
          onChange={name => change({name})}
        />
        <Picker
          label={t('dive.diver')}
          options={divers
            .filter(each => each === diver || !isOnTeam(dive, each.id))
            .map(({id, name}) => ({value: id, label: name}))}
          value={kit.diverId}
          placeholder={t('divers.unknown')}
          onChange={fillFrom}
        />
      </Fields>
      {place?.previous && (
        <IntervalFields
          previous={place.previous}
          value={dive.surfaceIntervalMin}
          onChange={surfaceIntervalMin => change({surfaceIntervalMin})}
        />
      )}
      <LevelFields {...editing} />
      <GradientFields value={kit} onChange={changeKit} />
      {place && (
        <GasChips
          kit={kit}
          member={member}
          water={waterOf(place.site.surfaceBar, dive.waterType)}
          depthM={deepestM(dive)}
          onChange={changeKit}
        />
      )}
      {!isSame(kit.gases, dive.gases) && (
        <LinkButton
          icon="copy"
          label={t('team.sameGases', {
            name: diverName(words, divers, dive.diverId),
          })}
          onPress={() => changeKit(carrying(dive.gases, dive.travelGasId))}
        />
      )}
      {diver && differsFromProfile(kit, diver, gases) && (
        <View style={[layout.row, layout.snug]}>
          <Text kind="small" tone="muted" style={layout.fill}>
            {t('dive.differs', {name: diver.name})}
          </Text>
          <TextButton
            label={t('dive.refill')}
            onPress={() => fillFrom(diver.id)}
          />
        </View>
      )}
    </>
  );
};
