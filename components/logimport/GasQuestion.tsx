import {View} from 'react-native';
import {mixesBreathed} from '../../engine';
import {isSameMix, type Mix} from '../../models/gas';
import {STANDARD_MIXES} from '../../models/standards';
import {layout} from '../../stylesheets/layout';
import {Chip} from '../generic/Chip';
import {useLocale} from '../generic/locale';
import {fractionsName} from '../plan/gas-names';

const MAX_OFFERED = 8;

interface Props {
  /** Those that the file defines. */
  mixes: Mix[];
  value?: Mix;
  onChange(mix: Mix): void;
}

/** The likeliest mixes, with none chosen until the user says. */
export const GasQuestion = ({mixes, value, onChange}: Props) => {
  const locale = useLocale();
  const label = locale.t('logs.gas');
  const usual = STANDARD_MIXES.filter(
    mix => mix.role === 'bottom' && !mix.hePct,
  );
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {mixesBreathed([...usual, ...mixes])
        .slice(0, MAX_OFFERED)
        .map(mix => (
          <Chip
            key={`${mix.o2Pct}/${mix.hePct}`}
            label={fractionsName(locale, mix)}
            group={label}
            chosen={value !== undefined && isSameMix(mix, value)}
            onPress={() => onChange(mix)}
          />
        ))}
    </View>
  );
};
