import {View} from 'react-native';
import {layout} from '../../stylesheets/layout';
import {TextButton} from './Button';
import {ArrivalShield} from './TapGuard';
import {Text} from './Text';

interface Props {
  text: string;
  label: string;
  spoken?: string;
  onPress(): void;
}

/** A line of small print under some fields, with a word to tap. */
export const Aside = ({text, label, spoken, onPress}: Props) => (
  <View style={[layout.row, layout.snug]}>
    <Text kind="small" tone="muted" style={layout.fill}>
      {text}
    </Text>
    <View>
      <TextButton label={label} spoken={spoken} onPress={onPress} />
      <ArrivalShield />
    </View>
  </View>
);
