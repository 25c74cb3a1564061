import type {PropsWithChildren, Ref} from 'react';
import {View} from 'react-native';
import {Logo} from '../../assets/Logo';
import {layout} from '../../stylesheets/layout';
import {GAP, GUTTER} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {Tag} from '../generic/Chip';
import {Figure, Figures, Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {Text} from '../generic/Text';
import {Notes} from '../plan/Notes';
import type {Facts} from './facts';

interface Props {
  facts: Facts;
  ref: Ref<View>;
  onSize(size: {width: number; height: number}): void;
}

/** What both images hold around their tables: which dive this is, and its dangers. */
export const Card = ({
  facts,
  ref,
  onSize,
  children,
}: PropsWithChildren<Props>) => {
  const styles = useStyles();
  const {t, f} = useLocale();
  return (
    <View
      ref={ref}
      testID="card"
      collapsable={false}
      style={styles.card}
      onLayout={event => onSize(event.nativeEvent.layout)}>
      <View style={[layout.row, styles.head]}>
        <Logo />
        <Text
          kind="small"
          bold
          tone="onBrand"
          style={[layout.fill, layout.right]}>
          {facts.date}
        </Text>
      </View>
      <View style={layout.padded}>
        <View>
          <Text kind="title">{facts.name}</Text>
          <Text kind="small">{facts.subtitle}</Text>
        </View>
        <Figures>
          {facts.figures.map(([label, value]) => (
            <Figure key={label} label={label} value={value} />
          ))}
        </Figures>
        <View style={layout.wrap}>
          {facts.gases.map(({gas, label, tone}) => (
            <Tag key={gas.id} label={label} tone={tone} />
          ))}
        </View>
        <Notes messages={facts.messages} />
        {children}
        {facts.cautions.length > 0 && (
          <View>
            {facts.cautions.map((title, index) => (
              <Flag key={index} kind="caution" title={title} />
            ))}
          </View>
        )}
        {facts.divers.map(([name, lines], index) => (
          <Text key={index} kind="small">
            <Text kind="small" bold>
              {name}
            </Text>
            {`${f.dot}${lines}`}
          </Text>
        ))}
        <View>
          <View style={layout.pairs}>
            {facts.conditions.map(([label, value]) => (
              <Pair key={label} label={label} value={value} />
            ))}
          </View>
          <Text kind="small" tone="muted">
            {facts.remarks.join('\n')}
          </Text>
        </View>
      </View>
      <Text kind="small" style={styles.notice}>
        {t('safety.text')}
      </Text>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    backgroundColor: colors.page,
  },
  head: {
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
    backgroundColor: colors.brand,
  },
  notice: {
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
    backgroundColor: colors.badge,
  },
}));
