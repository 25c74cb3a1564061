import {View} from 'react-native';
import type {ImportRow} from '../../services/log/rows';
import {layout} from '../../stylesheets/layout';
import {Thumbnail} from '../chart/Thumbnail';
import {loggedDepth, outlineOfSteps, timesText} from '../dived/dived-text';
import {Check} from '../generic/Choice';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {Row} from '../generic/Row';
import {Text} from '../generic/Text';
import {dateAndTime, fateText, gasesText} from './log-text';

const THUMBNAIL_POINTS = 72;

interface Props {
  row: ImportRow;
  onOpen(): void;
  onTick(isTicked: boolean): void;
}

/** One dive of a file: when, how deep, on what, and what adding it would do. */
export const LogRow = ({row, onOpen, onTick}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const {logged, startMin, knownIn} = row;
  const every = Math.ceil(logged.steps.length / THUMBNAIL_POINTS);
  const outline = outlineOfSteps(logged.steps).filter(
    (_, index) => index % every === 0 || index === logged.steps.length,
  );
  const gases = gasesText(locale, row);
  return (
    <Row
      picture={<Thumbnail outline={outline} />}
      actions={
        !knownIn && (
          <Check
            label=""
            spoken={t('logs.include', {time: dateAndTime(locale, startMin)})}
            value={row.isTicked}
            onChange={onTick}
          />
        )
      }
      onPress={onOpen}>
      <View style={[layout.row, layout.top]}>
        <Text bold style={layout.fill}>
          {f.date(startMin)}
        </Text>
        <Text bold>{loggedDepth(locale, logged.maxDepthM)}</Text>
      </View>
      <View style={[layout.pairs, layout.spread]}>
        <Text kind="small">
          {timesText(locale, startMin, logged.runTimeMin)}
        </Text>
        <Text kind="small">{f.time(logged.runTimeMin)}</Text>
      </View>
      {gases !== null && (
        <Text kind="small" bold tone="label">
          {gases}
        </Text>
      )}
      {gases === null && !knownIn && (
        <Flag
          kind="caution"
          title={t(
            logged.lacksGas && !row.gas.mix
              ? 'logs.needsGas'
              : 'logs.needsSetpoint',
          )}
        />
      )}
      <Text kind="small" tone="muted">
        {fateText(locale, row)}
      </Text>
      {row.overlaps && <Flag kind="caution" title={t('logs.overlaps')} />}
    </Row>
  );
};
