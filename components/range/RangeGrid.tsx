import {View} from 'react-native';
import type {PlannedDive} from '../../engine';
import {partsOf} from '../../format';
import {layout, useRules} from '../../stylesheets/layout';
import {RADIUS, TARGET} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {Amount} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Text, TextScale} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import type {RangeCellText, RangeText} from './text';

/** Six columns cannot stack, so their text grows only this far. */
const MAX_SCALE = 1.2;

interface CellProps {
  name: string;
  cell: RangeCellText;
  onPress(): void;
}

const RangeCell = ({name, cell, onPress}: CellProps) => {
  const styles = useStyles();
  const {t} = useLocale();
  const spoken = [
    name,
    `${t('plan.runTime')} ${cell.runTime}`,
    cell.hasStops && t('plan.stops'),
    cell.bailout && `${t('whatIf.bailoutTable')} ${cell.bailout}`,
    ...cell.dangers,
    cell.isPlan && t('compare.inUse'),
  ];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.cell, cell.isPlan && styles.plan]}
      onPress={onPress}>
      <Text bold={cell.hasStops} tone={cell.letters ? 'danger' : 'text'}>
        {cell.runTime}
      </Text>
      {cell.bailout !== '' && (
        <Text kind="caption" tone="muted">
          {cell.bailout}
        </Text>
      )}
      {cell.letters !== '' && (
        <Text bold tone="danger" style={[styles.letters, layout.centred]}>
          {`▲ ${cell.letters}`}
        </Text>
      )}
    </Touchable>
  );
};

interface Props extends Pick<RangeText, 'times' | 'rows'> {
  onOpen(name: string, tripDive: PlannedDive): void;
}

export const RangeGrid = ({times, rows, onOpen}: Props) => {
  const styles = useStyles();
  const rules = useRules();
  const {f} = useLocale();
  return (
    <TextScale value={MAX_SCALE}>
      <View>
        {/* Each cell says its own depth and time. */}
        <View aria-hidden style={[styles.row, rules.below]}>
          <Text
            kind="caption"
            tone="label"
            style={[styles.depth, layout.right]}>
            {f.unit('minutes')}
          </Text>
          {times.map((time, column) => (
            <Text
              key={column}
              kind="caption"
              tone="label"
              style={[layout.fill, layout.centred]}>
              {partsOf(time).number}
            </Text>
          ))}
        </View>
        {rows.map(({depth, cells}, row) => (
          <View key={row} style={[styles.row, rules.below]}>
            <View aria-hidden style={styles.depth}>
              <Amount>{depth}</Amount>
            </View>
            {cells.map((cell, column) => {
              const name = depth + f.dot + times[column];
              return cell ? (
                <RangeCell
                  key={column}
                  name={name}
                  cell={cell}
                  onPress={() => onOpen(name, cell.tripDive)}
                />
              ) : (
                <View key={column} style={styles.cell} />
              );
            })}
          </View>
        ))}
      </View>
    </TextScale>
  );
};

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', paddingVertical: 2},
  depth: {width: 58, justifyContent: 'center'},
  cell: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: 'transparent',
  },
  plan: {backgroundColor: colors.badge, borderColor: colors.label},
  letters: {fontSize: 11, lineHeight: 14},
}));
