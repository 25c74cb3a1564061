import {View} from 'react-native';
import {compareTeam, hasPlan} from '../../engine';
import {withOptions} from '../../models/dive';
import {useDivers} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Text} from '../generic/Text';
import {diverName} from '../plan/names';
import {warningsOf} from '../plan/team-warnings';
import {Answer} from '../whatif/Answer';
import {CaseRow} from '../whatif/CaseRow';

const LIMIT_NAMES = ['stops', 'gas', 'oxygen'] as const;

/** The one schedule for all, each diver's own plan, and who sets each limit. */
export const Comparison = ({isShared}: {isShared: boolean}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const divers = useDivers();
  const nameOf = (id: string) => diverName(locale, divers, id);
  return (
    <Answer question={compareTeam}>
      {({alone, together, limits}, tripDive) => {
        const apart = {
          ...tripDive,
          dive: withOptions(tripDive.dive, {sharedSchedule: false}),
          results: alone,
        };
        const [joint] = together;
        const dangers = warningsOf(locale, divers, together, 'danger');
        return (
          <View style={layout.stack}>
            {hasPlan(joint) && dangers.length === 0 ? (
              <Note
                kind="good"
                title={t(isShared ? 'team.suits' : 'team.wouldSuit', {
                  time: f.time(joint.totalRunTimeMin),
                })}
              />
            ) : (
              <Note
                kind="danger"
                title={t('team.unsuitable')}
                text={dangers.map(({title}) => title).join('\n')}
              />
            )}
            <View>
              <Text bold tone="label">
                {t('team.ownPlans')}
              </Text>
              {alone.map((result, member) => (
                <CaseRow
                  key={result.diverId}
                  name={nameOf(result.diverId)}
                  tripDive={apart}
                  member={member}>
                  {hasPlan(result) && (
                    <Pair label={t('plan.cns')} value={f.load(result.cnsPct)} />
                  )}
                </CaseRow>
              ))}
            </View>
            <View>
              {LIMIT_NAMES.map(limit => (
                <Pair
                  key={limit}
                  label={t(`team.limits.${limit}`)}
                  value={limits[limit].map(nameOf).join(f.dot) || '–'}
                />
              ))}
            </View>
          </View>
        );
      }}
    </Answer>
  );
};
