import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {Mark} from '../../assets/Logo';
import {layout} from '../../stylesheets/layout';
import {useTheme} from '../../stylesheets/theme';
import {Text} from './Text';

interface Props {
  title: string;
  text: string;
  kind?: 'title' | 'heading';
}

/** Says that there is nothing here yet, and what to do next. */
export const Empty = ({title, text, kind = 'heading'}: Props) => {
  const {colors} = useTheme();
  return (
    <View style={styles.empty}>
      <Svg width={72} height={72} viewBox="0 0 32 32" aria-hidden>
        <Mark color={colors.brand} />
      </Svg>
      <Text kind={kind} tone="text" style={layout.centred}>
        {title}
      </Text>
      <Text bold={kind === 'title'} style={layout.centred}>
        {text}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  empty: {alignItems: 'center', gap: 8, paddingHorizontal: 24, paddingTop: 40},
});
