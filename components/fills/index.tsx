import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {
  type Chain,
  type DiveFills,
  fillList,
  planGradually,
} from '../../engine';
import {isoDate, midnightOf} from '../../models/clock';
import {useDivers} from '../../state/library';
import {useOpenTrip} from '../../state/open-trip';
import {useWork} from '../../state/work';
import {layout} from '../../stylesheets/layout';
import {Button} from '../generic/Button';
import {Empty} from '../generic/Empty';
import {useLocale} from '../generic/locale';
import {Calculating} from '../generic/Pending';
import {Picker} from '../generic/Picker';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import type {ScreenProps} from '../routes';
import {useSharing} from '../share/useSharing';
import {fillFacts, fillText} from './fill-text';
import {FillList} from './FillList';
import {PictureSheet} from './PictureSheet';

export type FillsParams = {tripId: string; midnightMin?: number};

const WHOLE_TRIP = 'trip';

function* fillsOf(chain: Chain) {
  return yield* fillList(yield* planGradually(chain));
}

const dayOf = ({tripDive}: DiveFills) => String(midnightOf(tripDive.startMin));

const Fills = ({list, firstDay}: {list: DiveFills[]; firstDay: string}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const divers = useDivers();
  const days = [...new Set(list.map(dayOf))];
  const [chosen, setChosen] = useState(firstDay);
  const [isPictureOpen, setPictureOpen] = useState(false);
  const scope = days.includes(chosen) ? chosen : WHOLE_TRIP;
  const shown = list.filter(each => [WHOLE_TRIP, dayOf(each)].includes(scope));
  const facts = fillFacts(locale, divers, shown);
  const fileTitle = [
    isoDate(shown[0].tripDive.startMin),
    facts.trip,
    t('fills.title'),
  ].join(' ');
  const {notice, asText} = useSharing(fileTitle, () => fillText(locale, facts));

  return (
    <Screen
      notice={notice}
      footer={
        <>
          <Button {...asText} />
          <Button
            look="primary"
            label={t('fills.asPicture')}
            onPress={() => setPictureOpen(true)}
          />
        </>
      }>
      <FillList
        facts={facts}
        head={
          <>
            <View>
              <Text kind="title">{t('fills.title')}</Text>
              <Text kind="small">{facts.trip + f.dot + facts.date}</Text>
            </View>
            {days.length > 1 && (
              <Picker
                label={t('fills.scope')}
                options={[
                  {value: WHOLE_TRIP, label: t('fills.wholeTrip')},
                  ...days.map(value => ({value, label: f.day(Number(value))})),
                ]}
                value={scope}
                onChange={setChosen}
              />
            )}
          </>
        }
      />
      {isPictureOpen && (
        <PictureSheet
          facts={facts}
          fileTitle={fileTitle}
          onClose={() => setPictureOpen(false)}
        />
      )}
    </Screen>
  );
};

export const FillsScreen = ({route: {params}}: ScreenProps<'Fills'>) => {
  const {t} = useLocale();
  const chain = useOpenTrip(params.tripId)?.chain;
  const list = useWork(
    useMemo(() => (chain ? () => fillsOf(chain) : null), [chain]),
  );
  if (list?.length) {
    return <Fills list={list} firstDay={String(params.midnightMin)} />;
  }
  return (
    <Screen>
      <View style={layout.padded}>
        <Text kind="title">{t('fills.title')}</Text>
        {!list ? (
          <Calculating />
        ) : (
          <Empty title={t('trip.empty')} text={t('fills.emptyText')} />
        )}
      </View>
    </Screen>
  );
};
