import {useState} from 'react';
import {View} from 'react-native';
import {useDiveTrip} from '../../state/open-dive';
import {layout} from '../../stylesheets/layout';
import {useLocale} from '../generic/locale';
import {DiverPicker} from './DiverPicker';
import {siteName, SiteSheet} from './SiteSheet';
import {Title} from './Title';

export const QuickHeader = () => {
  const locale = useLocale();
  const {t, f} = locale;
  const trip = useDiveTrip()?.trip;
  const [isOpen, setOpen] = useState(false);
  return (
    trip && (
      <View style={layout.row}>
        <Title
          title={t('quickPlan.title')}
          subtitle={siteName(locale, trip) + f.dot + t('quickPlan.noEarlier')}
          icon="mountain"
          hint={t('quickPlan.site')}
          onPress={() => setOpen(true)}
        />
        <DiverPicker />
        {isOpen && <SiteSheet trip={trip} onClose={() => setOpen(false)} />}
      </View>
    )
  );
};
