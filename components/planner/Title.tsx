import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../assets/icons';
import {layout} from '../../stylesheets/layout';
import {TARGET} from '../../stylesheets/metrics';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';

interface Props {
  title: string;
  subtitle: string;
  icon: IconName;
  /** What a tap does, for screen readers. */
  hint: string;
  onPress(): void;
}

/** The dive's name over where and when it is made. */
export const Title = ({title, subtitle, icon, hint, onPress}: Props) => (
  <Touchable accessibilityHint={hint} style={styles.title} onPress={onPress}>
    <View style={styles.line}>
      <Text kind="heading" style={[layout.shrink, styles.name]}>
        {title}
      </Text>
      <Icon name={icon} size={15} />
    </View>
    <Text kind="caption" tone="muted">
      {subtitle}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  title: {flex: 1, minHeight: TARGET, justifyContent: 'center'},
  line: {flexDirection: 'row', alignItems: 'center', gap: 5},
  name: {lineHeight: 23},
});
