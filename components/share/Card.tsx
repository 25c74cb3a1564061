import {View} from 'react-native';
import {layout} from '../../stylesheets/layout';
import {ProfileChart} from '../chart/ProfileChart';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {Notes} from '../plan/Notes';
import {PlanTable} from '../plan/PlanDetails';
import {Banner, SafetyBand} from './Banner';
import {cardFacts, type Subject} from './facts';
import {Cautions, Gases, Headline, Pairs, SmallPrint, spacing} from './parts';

/** The plan for a chat or the photo library: one diver's table, and the whole team's kit. */
export const Card = ({subject}: {subject: Subject}) => {
  const locale = useLocale();
  const {tripDive, plan} = subject;
  const facts = cardFacts(locale, subject);
  return (
    <>
      <Banner date={facts.date} />
      <View style={spacing.body}>
        <View>
          <Text kind="title">{facts.name}</Text>
          <Text kind="small">{facts.subtitle}</Text>
        </View>
        <Headline figures={facts.figures} />
        <Gases gases={facts.gases} />
        {facts.kits.map(({name, gases}, index) => (
          <Gases key={index} name={name} gases={gases} />
        ))}
        {facts.pairs.length > 0 && <Pairs pairs={facts.pairs} />}
        <Notes messages={facts.messages} />
        <ProfileChart tripDive={tripDive} plan={plan} height={130} />
        <PlanTable plan={plan} />
        <Cautions cautions={facts.cautions} />
        {facts.divers.length > 0 && (
          <View style={layout.tightStack}>
            {facts.divers.map((diver, index) => (
              <Pairs key={index} {...diver} />
            ))}
          </View>
        )}
        <SmallPrint {...facts} />
      </View>
      <SafetyBand />
    </>
  );
};
