import {StyleSheet, View} from 'react-native';
import {Icon} from '../../assets/icons';
import type {TripChanges} from '../../state/dived-changes';
import {useDivers} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {KeepHeight} from '../generic/KeepHeight';
import {useLocale} from '../generic/locale';
import {Flag, Note} from '../generic/Note';
import {Text} from '../generic/Text';
import {type Difference, diveDifferences} from './differences';

const DIVES_LISTED = 3;

const WasAndNow = (difference: Difference) => {
  const {t} = useLocale();
  return (
    <View
      accessible
      role="group"
      aria-label={t('dived.changed.spoken', {...difference})}
      style={styles.difference}>
      <Text kind="small" tone="label">
        {difference.label}
      </Text>
      <Text kind="small" tone="muted">
        {difference.was}
      </Text>
      <Icon name="arrowRight" tone="muted" size={14} />
      <Text kind="small" bold>
        {difference.now}
      </Text>
    </View>
  );
};

const Changes = ({changes}: {changes: TripChanges}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const divers = useDivers();
  const dives = changes.dives
    .map(change => diveDifferences(locale, divers, change))
    .filter(({figures, dangers}) => figures.length + dangers.length > 0);
  const {flying} = changes;
  if (dives.length === 0 && !flying) {
    return null;
  }
  // A long list is cut short, but hides no new danger.
  const shown = dives.filter(
    ({dangers}, index) => index < DIVES_LISTED || dangers.length > 0,
  );
  const time = (clockMin: number) =>
    `${f.weekday(clockMin)} ${f.clock(clockMin)}`;
  return (
    <View style={layout.padded}>
      <Note kind="info" title={t('dived.changed.title')}>
        <View style={layout.tightStack}>
          {flying && (
            <WasAndNow
              label={t('dived.changed.flying')}
              was={time(flying.wasMin)}
              now={time(flying.nowMin)}
            />
          )}
          {shown.map(({id, name, figures, dangers}) => (
            <View key={id}>
              <View style={layout.pairs}>
                <Text kind="small" bold>
                  {name}
                </Text>
                {figures.map(figure => (
                  <WasAndNow key={figure.label} {...figure} />
                ))}
              </View>
              {dangers.map((title, index) => (
                <Flag key={index} kind="danger" title={title} />
              ))}
            </View>
          ))}
          {shown.length < dives.length && (
            <Text kind="small" tone="muted">
              {t('dived.changed.more', {count: dives.length - shown.length})}
            </Text>
          )}
        </View>
      </Note>
    </View>
  );
};

/** What the dives as dived have changed for those still to come, and for flying. */
export const DivedChanges = ({changes}: {changes?: TripChanges}) => (
  <KeepHeight isWaiting={!changes}>
    {changes && <Changes changes={changes} />}
  </KeepHeight>
);

const styles = StyleSheet.create({
  difference: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: 4,
  },
});
