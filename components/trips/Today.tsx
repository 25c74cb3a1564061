import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';

export const Today = () => {
  const {t} = useLocale();
  return (
    <Text kind="small" bold tone="good">
      {t('trips.today')}
    </Text>
  );
};
