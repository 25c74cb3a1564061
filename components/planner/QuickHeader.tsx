import {useState} from 'react';
import {View} from 'react-native';
import {useDiveIds, useDiveTrip, useEarlierDives} from '../../state/open-dive';
import {layout} from '../../stylesheets/layout';
import {TextButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {useTapGuard} from '../generic/TapGuard';
import {Text} from '../generic/Text';
import {useRoutes} from '../routes';
import {DiverPicker} from './DiverPicker';
import {siteName, SiteSheet} from './SiteSheet';
import {Title} from './Title';

const EarlierDives = ({count, endMin}: {count: number; endMin: number}) => {
  const {t, f} = useLocale();
  const navigation = useRoutes();
  const {isRested} = useDiveIds();
  useTapGuard(isRested);
  const time = `${f.weekday(endMin)} ${f.clock(endMin)}`;
  return (
    <View style={layout.row}>
      <Text
        kind="small"
        tone={isRested ? 'caution' : 'text'}
        style={layout.fill}>
        {isRested
          ? t('quickPlan.leavesOut', {count})
          : t('quickPlan.counts', {count, time})}
      </Text>
      <TextButton
        label={t(isRested ? 'quickPlan.count' : 'quickPlan.leaveOut')}
        onPress={() => navigation.setParams({isRested: !isRested})}
      />
    </View>
  );
};

/** The quick plan's site, and which earlier dives it counts. */
export const QuickHeader = () => {
  const locale = useLocale();
  const {t, f} = locale;
  const {nowMin = 0} = useDiveIds();
  const trip = useDiveTrip()?.trip;
  const earlier = useEarlierDives();
  const [isOpen, setOpen] = useState(false);
  const count = earlier.length;
  const history = count
    ? t('quickPlan.startsNow', {time: f.clock(nowMin)})
    : t('quickPlan.noEarlier');
  return (
    trip && (
      <>
        <View style={layout.row}>
          <Title
            title={t('quickPlan.title')}
            subtitle={siteName(locale, trip) + f.dot + history}
            icon="edit"
            hint={t('quickPlan.site')}
            onPress={() => setOpen(true)}
          />
          <DiverPicker />
        </View>
        {count > 0 && (
          <EarlierDives count={count} endMin={earlier[count - 1].endMin} />
        )}
        {isOpen && <SiteSheet trip={trip} onClose={() => setOpen(false)} />}
      </>
    )
  );
};
