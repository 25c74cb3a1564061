import {View} from 'react-native';
import {layout} from '../../stylesheets/layout';
import {TextButton} from './Button';
import {steady} from './steady';
import {Text} from './Text';

interface Props {
  text: string;
  label: string;
  spoken?: string;
  onPress(): void;
}

/** A line of small print under some fields, with a word to tap. */
export const Aside = steady('onPress', ({text, ...action}: Props) => (
  <View style={[layout.row, layout.snug]}>
    <Text kind="small" tone="muted" style={layout.fill}>
      {text}
    </Text>
    <TextButton {...action} />
  </View>
));
