import {View} from 'react-native';
import {
  gradientVariant,
  isInLineup,
  type Lineup,
  type Variant,
} from '../../engine';
import type {Dive} from '../../models/dive';
import {COMMON_GRADIENTS} from '../../models/standards';
import {layout} from '../../stylesheets/layout';
import {Chip} from '../generic/Chip';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {gradientsName} from '../plan/names';

interface Props {
  dive: Dive;
  member: number;
  lineup: Lineup;
  onAdd(variant: Variant): void;
}

/** One tap sets the dive on another common GF pair beside it. */
export const GradientChips = ({dive, member, lineup, onAdd}: Props) => {
  const {t} = useLocale();
  const isForTeam = dive.options.sharedSchedule && dive.team.length > 1;
  const offers = COMMON_GRADIENTS.map(pair => ({
    name: gradientsName(pair),
    variant: gradientVariant(dive, member, pair),
  })).filter(({variant}) => !isInLineup(lineup, dive, variant));
  return (
    <View style={layout.tightStack}>
      <Text kind="caption" tone="label">
        {t(isForTeam ? 'compare.addTeamGradients' : 'compare.addGradients')}
      </Text>
      <View style={layout.wrap}>
        {offers.map(({name, variant}) => (
          <Chip
            key={name}
            label={name}
            spoken={t('compare.addNamed', {name: `${t('plan.gf')} ${name}`})}
            onPress={() => onAdd(variant)}
          />
        ))}
      </View>
    </View>
  );
};
