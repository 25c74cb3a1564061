import {useState} from 'react';
import {View} from 'react-native';
import {
  type Chain,
  countedDives,
  opensDay,
  type Place,
  planAt,
} from '../../engine';
import {
  afterInterval,
  DEFAULT_INTERVAL_MIN,
  type Dive,
  isValidDive,
} from '../../models/dive';
import type {Kit} from '../../models/kit';
import {newLevel} from '../../models/levels';
import {kitFromProfile} from '../../models/profile-fill';
import {isQuickPlan} from '../../models/quick-plan';
import {memberOf, withKit, withTeam} from '../../models/team';
import {useDivers, useGases} from '../../state/library';
import {useDiveTrip, useDraft, usePlace} from '../../state/open-dive';
import {layout} from '../../stylesheets/layout';
import {GradientFields} from '../divereditor/PersonalFields';
import {Fields} from '../generic/Field';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Opener} from '../generic/Opener';
import {Picker} from '../generic/Picker';
import {TimeField} from '../generic/TimeField';
import {siteName, SiteSheet} from '../planner/SiteSheet';
import {Tables} from './Tables';

/** The table ignores the levels, so these need only be valid. */
const ANY_LEVELS = [newLevel(1, 10)];

/** That of the day's next dive, if one is planned. */
const usualIntervalMin = (chain: Chain, {previous}: Place) => {
  const next =
    previous &&
    chain.slots.length > previous.index + 1 &&
    chain.diveAt(previous.index + 1);
  return next && !opensDay(next)
    ? Math.max(0, Math.round(next.startMin - previous.endMin))
    : DEFAULT_INTERVAL_MIN;
};

interface Props {
  diverId?: string;
  onDiver(diverId: string): void;
  onOpen(dive: Dive): void;
}

/** The open dive's no-stop table for one diver, under what can be varied in it. */
export const Limits = ({diverId, onDiver, onOpen}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const divers = useDivers();
  const gases = useGases();
  const original = useDraft()?.original;
  const place = usePlace();
  const open = useDiveTrip();
  const [gradients, setGradients] = useState<Partial<Kit>>({});
  const [typedMin, setIntervalMin] = useState<number>();
  const [isSiteOpen, setSiteOpen] = useState(false);
  if (!original || !place || !open) {
    return null;
  }
  const {trip, chain} = open;
  const intervalMin = typedMin ?? usualIntervalMin(chain, place);
  const isNow = isQuickPlan(original);
  const shownId = diverId ?? original.team[0].diverId;
  const profile = divers.find(({id}) => id === shownId);
  const teamed =
    profile && (isNow || memberOf(original, shownId) < 0)
      ? withTeam(original, [kitFromProfile(profile, gases)])
      : original;
  const member = Math.max(0, memberOf(teamed, shownId));
  const dive: Dive = {
    ...withKit(teamed, member, gradients),
    levels: ANY_LEVELS,
    start: isNow ? original.start : afterInterval(intervalMin),
  };
  const tripDive = isValidDive(dive) ? planAt(place, dive) : null;
  const isRested = tripDive !== null && countedDives(tripDive).length === 0;

  return (
    <>
      {(divers.length > 1 || !isNow) && (
        <Fields>
          {divers.length > 1 && (
            <Picker
              label={t('dive.diver')}
              options={divers.map(({id, name}) => ({value: id, label: name}))}
              value={shownId}
              onChange={onDiver}
            />
          )}
          {!isNow && (
            <TimeField
              kind="duration"
              label={t('dive.interval')}
              value={intervalMin}
              onChange={setIntervalMin}
            />
          )}
        </Fields>
      )}
      <GradientFields
        value={dive.team[member]}
        onChange={change => setGradients({...gradients, ...change})}
      />
      {isNow && (
        <View style={layout.snug}>
          <Opener
            label={t('quickPlan.site')}
            value={[
              siteName(locale, trip),
              t(`options.waterWord.${dive.options.waterType}`),
              ...(isRested ? [t('quickPlan.noEarlier')] : []),
            ].join(locale.f.dot)}
            onPress={() => setSiteOpen(true)}
          />
        </View>
      )}
      {tripDive ? (
        <Tables tripDive={tripDive} member={member} onOpen={onOpen} />
      ) : (
        <Note kind="danger" title={t('plan.checkInput')} />
      )}
      {isSiteOpen && (
        <SiteSheet trip={trip} onClose={() => setSiteOpen(false)} />
      )}
    </>
  );
};
