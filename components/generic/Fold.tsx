import {type PropsWithChildren, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../assets/icons';
import type {Tone} from '../../stylesheets/colors';
import {layout, useRules} from '../../stylesheets/layout';
import {GAP} from '../../stylesheets/metrics';
import {type LabelledText, Pair} from './Figures';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  tone?: Tone;
  /** Stands in for the content while it is folded away. */
  summary?: string | LabelledText[];
  startsOpen?: boolean;
  /** Keeps it from closing, so that it cannot hide an error. */
  locked?: boolean;
}

const Summary = ({children}: {children: string | LabelledText[]}) =>
  typeof children === 'string' ? (
    <Text kind="small">{children}</Text>
  ) : (
    <View style={layout.pairs}>
      {children.map(([label, value]) => (
        <Pair key={label} label={label} value={value} />
      ))}
    </View>
  );

type HeadProps = Pick<Props, 'title' | 'tone' | 'summary'> & {
  isOpen: boolean;
  onPress(): void;
};

const Head = ({title, tone = 'label', summary, isOpen, onPress}: HeadProps) => (
  <Touchable
    aria-expanded={isOpen}
    style={[layout.row, styles.head]}
    onPress={onPress}>
    <View style={layout.fill}>
      <Text bold tone={tone}>
        {title}
      </Text>
      {!isOpen && summary !== undefined && <Summary>{summary}</Summary>}
    </View>
    <Icon name={isOpen ? 'up' : 'down'} tone={tone} size={18} />
  </Touchable>
);

/** A section that is one tap away. Its content is not mounted until then. */
export const Fold = ({
  title,
  tone,
  summary,
  startsOpen = false,
  locked = false,
  children,
}: PropsWithChildren<Props>) => {
  const rules = useRules();
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <View style={rules.above}>
      <Head
        title={title}
        tone={tone}
        summary={summary}
        isOpen={isOpen}
        onPress={() => setOpen(!isOpen || locked)}
      />
      {isOpen && <View style={styles.content}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  head: {minHeight: 48, paddingVertical: 6},
  content: {gap: GAP, paddingBottom: GAP},
});
