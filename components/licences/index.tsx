import {View} from 'react-native';
import licences from '../../assets/licences.json';
import {Fold} from '../generic/Fold';
import {FormScroll} from '../generic/FormScroll';
import {useLocale} from '../generic/locale';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';

export const LicencesScreen = () => {
  const {t} = useLocale();
  return (
    <Screen>
      <FormScroll>
        <Text kind="title">{t('licences.title')}</Text>
        <Text>{t('licences.about')}</Text>
        <View>
          {licences.map(({name, licence, text}) => (
            <Fold key={name} title={name} summary={licence}>
              <Text kind="small">{text}</Text>
            </Fold>
          ))}
        </View>
      </FormScroll>
    </Screen>
  );
};
