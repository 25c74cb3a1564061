import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../assets/icons';
import type {Tone} from '../../stylesheets/colors';
import {layout, useRules} from '../../stylesheets/layout';
import {GAP} from '../../stylesheets/metrics';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  tone?: Tone;
  /** Stands in for the content while it is folded away. */
  summary?: ReactNode;
  startsOpen?: boolean;
  /** Keeps it from closing, so that it cannot hide an error. */
  locked?: boolean;
}

/** A section that is one tap away. Its content is not mounted until then. */
export const Fold = ({
  title,
  tone = 'label',
  summary,
  startsOpen = false,
  locked = false,
  children,
}: PropsWithChildren<Props>) => {
  const rules = useRules();
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <View style={rules.above}>
      <Touchable
        aria-expanded={isOpen}
        style={[layout.row, styles.head]}
        onPress={() => setOpen(!isOpen || locked)}>
        <View style={layout.fill}>
          <Text bold tone={tone}>
            {title}
          </Text>
          {!isOpen && summary}
        </View>
        <Icon name={isOpen ? 'up' : 'down'} tone={tone} size={18} />
      </Touchable>
      {isOpen && <View style={styles.content}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  head: {minHeight: 48, paddingVertical: 6},
  content: {gap: GAP, paddingBottom: GAP},
});
