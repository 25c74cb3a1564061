import {StyleSheet, View} from 'react-native';
import {layout} from '../../stylesheets/layout';
import {GAP, GUTTER} from '../../stylesheets/metrics';
import {Tag} from '../generic/Chip';
import {Figure, Figures, type LabelledText} from '../generic/Figures';
import {Flag} from '../generic/Note';
import {Text} from '../generic/Text';
import type {Facts} from './facts';
import type {GasFact} from './kit-facts';

export const Headline = ({figures}: Pick<Facts, 'figures'>) => (
  <Figures>
    {figures.map(([label, value], index) => (
      <Figure key={index} label={label} value={value} />
    ))}
  </Figures>
);

/** Labels and values that run on like a sentence, perhaps after a name. */
export const Pairs = ({
  name,
  pairs,
}: {
  name?: string;
  pairs: LabelledText[];
}) => (
  <View style={layout.pairs}>
    {name !== undefined && (
      <Text kind="caption" bold>
        {name}
      </Text>
    )}
    {pairs.map(([label, value], index) => (
      <Text key={index} kind="caption" style={layout.shrink}>
        <Text kind="caption" tone="label">
          {label}
        </Text>
        {` ${value}`}
      </Text>
    ))}
  </View>
);

export const Gases = ({name, gases}: {name?: string; gases: GasFact[]}) =>
  gases.length > 0 && (
    <View style={[layout.pairs, spacing.gases]}>
      {name !== undefined && (
        <Text kind="caption" bold style={spacing.cylinders}>
          {name}
        </Text>
      )}
      {gases.map(({label, tone, cylinders}, index) => (
        <View key={index} style={spacing.gas}>
          <Tag label={label} tone={tone} />
          <Text kind="caption" style={spacing.cylinders}>
            {cylinders.join('\n')}
          </Text>
        </View>
      ))}
    </View>
  );

export const Cautions = ({cautions}: Pick<Facts, 'cautions'>) =>
  cautions.length > 0 && (
    <View>
      {cautions.map((title, index) => (
        <Flag key={index} kind="caution" title={title} />
      ))}
    </View>
  );

export const SmallPrint = ({settings, remarks}: Facts) => (
  <View>
    <Pairs pairs={settings} />
    <Text kind="caption" tone="muted">
      {remarks}
    </Text>
  </View>
);

export const spacing = StyleSheet.create({
  body: {gap: 8, paddingHorizontal: GUTTER, paddingVertical: GAP},
  gases: {rowGap: 4},
  gas: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 5,
    maxWidth: '100%',
  },
  cylinders: {flexShrink: 1, paddingTop: 2},
});
