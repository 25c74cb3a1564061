import {useState} from 'react';
import {FlatList, View} from 'react-native';
import {CylinderPicture} from '../../assets/CylinderPicture';
import {type DiverProfile, mixesOf} from '../../models/diver';
import {distinctMixes} from '../../models/same-mixes';
import {useDivers, useGases} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {Button, IconButton} from '../generic/Button';
import {Empty} from '../generic/Empty';
import {Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Row} from '../generic/Row';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import {cylinderName, fractionsName} from '../plan/gas-names';
import {gradientsName} from '../plan/names';
import type {ScreenProps} from '../routes';
import {DeleteDiverSheet} from './DeleteDiverSheet';

export const DiversScreen = ({navigation}: ScreenProps<'Divers'>) => {
  const locale = useLocale();
  const {t} = locale;
  const divers = useDivers();
  const gases = useGases();
  const [doomed, setDoomed] = useState<DiverProfile>();
  return (
    <Screen
      footer={
        <Button
          look="primary"
          label={divers.length ? t('divers.add') : t('divers.createMe')}
          onPress={() => navigation.navigate('DiverEditor', {})}
        />
      }>
      <FlatList
        data={divers}
        ListHeaderComponent={
          <View style={layout.padded}>
            <Text kind="title">{t('divers.title')}</Text>
          </View>
        }
        ListEmptyComponent={
          <Empty title={t('divers.empty')} text={t('divers.emptyText')} />
        }
        renderItem={({item: diver}) => (
          <Row
            picture={
              <CylinderPicture
                tone="label"
                volumeL={diver.cylinder.volumeL}
                rig={diver.cylinder.rig}
              />
            }
            actions={
              <IconButton
                icon="trash"
                tone="muted"
                label={t('common.deleteNamed', {name: diver.name})}
                onPress={() => setDoomed(diver)}
              />
            }
            onPress={() =>
              navigation.navigate('DiverEditor', {diverId: diver.id})
            }>
            <Text bold>{diver.name}</Text>
            <View style={layout.pairs}>
              <Pair label={t('plan.gf')} value={gradientsName(diver)} />
              <Pair
                label={t(diver.rebreather ? 'loop.title' : 'cylinder.title')}
                value={cylinderName(locale, diver.cylinder)}
              />
            </View>
            <Pair
              label={t('gas.gases')}
              value={distinctMixes(mixesOf(diver, gases))
                .map(mix => fractionsName(locale, mix))
                .join(locale.f.dot)}
            />
          </Row>
        )}
      />
      {doomed && (
        <DeleteDiverSheet diver={doomed} onClose={() => setDoomed(undefined)} />
      )}
    </Screen>
  );
};
