import {View} from 'react-native';
import type {PlannedDive} from '../../engine';
import {entryFor, maxDepthMOf, runTimeMinOf} from '../../models/dived';
import {useDivers} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {Thumbnail} from '../chart/Thumbnail';
import {Tag} from '../generic/Chip';
import {Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Flag} from '../generic/Note';
import {Text} from '../generic/Text';
import {diveName, diverName} from '../plan/names';
import {
  breathedText,
  divedWarnings,
  loggedDepth,
  outlineOfSteps,
  plannedText,
  timesText,
} from './dived-text';
import {hasOwnEntry, surfacingApart} from './form';

export const DivedThumbnail = ({tripDive}: {tripDive: PlannedDive}) => (
  <Thumbnail
    outline={outlineOfSteps(entryFor(tripDive.dive, 0).steps)}
    number={tripDive.index + 1}
  />
);

/** The text of a dived dive's row: what the lead did, who did otherwise, and every warning. */
export const DivedSummary = ({tripDive}: {tripDive: PlannedDive}) => {
  const divers = useDivers();
  const locale = useLocale();
  const {t, f} = locale;
  const {dive} = tripDive;
  const {source, startMin, steps} = entryFor(dive, 0);
  const runTimeMin = runTimeMinOf(steps);
  const lead = tripDive.dived.at(0);
  const onOwnStops = surfacingApart(dive, null);
  const apart = tripDive.dived.filter(
    (_, member) =>
      onOwnStops.includes(member) || (member > 0 && hasOwnEntry(dive, member)),
  );
  return (
    <>
      <View style={[layout.row, layout.top]}>
        <Text bold style={layout.fill}>
          {diveName(locale, tripDive)}
        </Text>
        <Text bold>{loggedDepth(locale, maxDepthMOf(steps))}</Text>
      </View>
      <View style={[layout.pairs, layout.spread]}>
        <Text kind="small">{timesText(locale, startMin, runTimeMin)}</Text>
        <Text kind="small">{f.time(runTimeMin)}</Text>
      </View>
      <View style={[layout.pairs, layout.middle]}>
        <Tag label={t(`dived.source.${source}`)} tone="good" />
        <Text kind="small">{breathedText(locale, steps)}</Text>
        {lead && (
          <Pair
            label={t('plan.surfacingGf')}
            value={f.load(lead.surfacingGfPct)}
          />
        )}
      </View>
      {apart.map(({diverId, maxDepthM, totalRunTimeMin}) => (
        <Pair
          key={diverId}
          label={diverName(locale, divers, diverId)}
          value={
            loggedDepth(locale, maxDepthM) + f.dot + f.time(totalRunTimeMin)
          }
        />
      ))}
      {source !== 'plan' && (
        <Text kind="small" tone="muted">
          {plannedText(locale, tripDive)}
        </Text>
      )}
      {divedWarnings(locale, divers, tripDive).map((message, index) => (
        <View key={index}>
          <Flag {...message} />
          <Text kind="small">{message.text}</Text>
        </View>
      ))}
    </>
  );
};
