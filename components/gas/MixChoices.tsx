import {View} from 'react-native';
import {
  type Cylinder,
  isSameMix,
  type Mix,
  type NamedMix,
} from '../../models/gas';
import {layout} from '../../stylesheets/layout';
import {Chip} from '../generic/Chip';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {cylinderSizes, gasName, gasTone} from '../plan/gas-names';

interface Props<Offer> {
  label: string;
  hint?: string;
  offers: Offer[];
  /** Given, the chips show which of them it is. */
  current?: Mix;
  /** What an offer comes in, where choosing it adds cylinders. */
  cylindersOf?(offer: Offer): Cylinder[];
  onChoose(offer: Offer): void;
  onOther?(): void;
}

/** Mixes that one tap chooses, under a label that says what for. */
export const MixChoices = <Offer extends NamedMix>({
  label,
  hint,
  offers,
  current,
  cylindersOf,
  onChoose,
  onOther,
}: Props<Offer>) => {
  const locale = useLocale();
  const {t} = locale;
  return (
    <View style={layout.tightStack}>
      <Text kind="small" tone="label">
        {label}
      </Text>
      <View
        role={current ? 'radiogroup' : 'group'}
        aria-label={label}
        style={layout.wrap}>
        {offers.map(offer => (
          <Chip
            key={gasName(locale, offer)}
            label={gasName(locale, offer)}
            detail={cylindersOf && cylinderSizes(locale, cylindersOf(offer))}
            tone={gasTone(offer)}
            group={label}
            chosen={current && isSameMix(offer, current)}
            onPress={() => onChoose(offer)}
          />
        ))}
        {onOther && (
          <Chip
            label={t('gas.other')}
            spoken={t('common.labelled', {label, value: t('gas.other')})}
            icon="edit"
            tone="muted"
            onPress={onOther}
          />
        )}
      </View>
      {hint !== undefined && (
        <Text kind="small" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
};
