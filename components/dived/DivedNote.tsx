import {View} from 'react-native';
import type {PlannedDive} from '../../engine';
import {
  entryFor,
  isDived,
  maxDepthMOf,
  runTimeMinOf,
  wasPlanned,
} from '../../models/dived';
import {useDivers} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Text} from '../generic/Text';
import {Notes} from '../plan/Notes';
import {divedWarnings, loggedDepth} from './dived-text';
import {DivedProfile} from './DivedProfile';

interface Props {
  tripDive: PlannedDive;
  member?: number;
}

/** In the planner: that this plan is past, and what was dived in its place. */
export const DivedNote = ({tripDive, member = 0}: Props) => {
  const divers = useDivers();
  const locale = useLocale();
  const {t, f} = locale;
  const {dive} = tripDive;
  if (!isDived(dive)) {
    return null;
  }
  const {source, startMin, steps} = entryFor(dive, member);
  const value = [
    f.clock(startMin),
    loggedDepth(locale, maxDepthMOf(steps)),
    f.time(runTimeMinOf(steps)),
  ].join(f.dot);
  return (
    <View style={layout.stack}>
      <Note
        kind="info"
        title={t('common.labelled', {
          label: t(`dived.source.${source}`),
          value,
        })}
        text={t(wasPlanned(dive) ? 'dived.planIsPast' : 'dived.planStandsIn')}
      />
      <DivedProfile tripDive={tripDive} member={member} />
      {!tripDive.blockedBy && (
        <Notes messages={divedWarnings(locale, divers, tripDive)} />
      )}
      <Text kind="heading">{t('dived.plan')}</Text>
    </View>
  );
};
