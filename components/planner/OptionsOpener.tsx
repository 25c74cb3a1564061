import {StyleSheet, View} from 'react-native';
import {UNIT_SPACE} from '../../format';
import {defaultOptions, type DiveOptions} from '../../models/dive-options';
import type {Kit} from '../../models/kit';
import {defaultKit} from '../../models/profile-fill';
import {useDivers, useSettings} from '../../state/library';
import type {LabelledText} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Opener} from '../generic/Opener';
import {optionPairs} from '../plan/option-pairs';

/** A line may break after the label, but not between two figures. */
const optionText = ([label, value]: LabelledText) =>
  `${label} ${value.replaceAll(' ', UNIT_SPACE)}`;

const TWO_LINE_WIDTH = {base: 60, perLetter: 4.5};

type Props = Pick<Kit, 'diverId' | 'sacBottom' | 'sacDeco' | 'maxEndM'> & {
  options: DiveOptions;
  onPress(): void;
};

/** Names the water, and whatever a new dive of this diver would not have. */
export const OptionsOpener = ({
  options,
  diverId,
  sacBottom,
  sacDeco,
  maxEndM,
  onPress,
}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const settings = useSettings();
  const profile = useDivers().find(({id}) => id === diverId);
  const {waterType} = options;
  const usual = optionPairs(
    locale,
    {options: {...defaultOptions(settings), waterType}},
    profile ?? defaultKit(settings.units),
  ).map(optionText);
  const changed = optionPairs(locale, {options}, {sacBottom, sacDeco, maxEndM})
    .map(optionText)
    .filter(text => !usual.includes(text) && !text.includes('NaN'));
  const value = [t(`options.waterWord.${waterType}`), ...changed].join(f.dot);
  // Two lines of text fit beside the others. More take a line of their own.
  const room = {
    flexGrow: 1,
    paddingVertical: 3,
    flexBasis: TWO_LINE_WIDTH.base + TWO_LINE_WIDTH.perLetter * value.length,
  };
  return (
    <View style={[styles.opener, changed.length > 0 && room]}>
      <Opener label={t('options.title')} value={value} onPress={onPress} />
    </View>
  );
};

const styles = StyleSheet.create({opener: {maxWidth: '100%'}});
