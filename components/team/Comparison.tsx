import {View} from 'react-native';
import {compareTeam, hasPlan, type PlanResult} from '../../engine';
import {useDivers} from '../../state/library';
import {layout} from '../../stylesheets/layout';
import {Amount, Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Flag, Note} from '../generic/Note';
import {Text} from '../generic/Text';
import {diverName} from '../plan/names';
import {firstStopText} from '../plan/plan-text';
import {warningsOf} from '../plan/team-warnings';
import {Answer} from '../whatif/Answer';

const LIMIT_NAMES = ['stops', 'gas', 'oxygen'] as const;

const OwnPlan = ({result}: {result: PlanResult}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const divers = useDivers();
  const name = diverName(locale, divers, result.diverId);
  const dangers = warningsOf(locale, divers, [result], 'danger');
  return (
    <View accessible style={[layout.row, layout.top]}>
      <View style={layout.fill}>
        <Text kind="small" bold>
          {name}
        </Text>
        {hasPlan(result) && (
          <View style={layout.pairs}>
            <Pair
              label={t('plan.firstStop')}
              value={firstStopText(locale, result)}
            />
            <Pair label={t('plan.cns')} value={f.load(result.cnsPct)} />
          </View>
        )}
        {[...new Set(dangers.map(({title}) => title))].map(title => (
          <Flag key={title} kind="danger" title={title} />
        ))}
      </View>
      {hasPlan(result) && <Amount>{f.time(result.totalRunTimeMin)}</Amount>}
    </View>
  );
};

/** The one schedule for all, each diver's own plan, and who sets each limit. */
export const Comparison = ({isShared}: {isShared: boolean}) => {
  const locale = useLocale();
  const {t, f} = locale;
  const divers = useDivers();
  const nameOf = (id: string) => diverName(locale, divers, id);
  return (
    <Answer question={compareTeam}>
      {({alone, together, limits}) => {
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
            <View style={layout.tightStack}>
              <Text bold tone="label">
                {t('team.ownPlans')}
              </Text>
              {alone.map(result => (
                <OwnPlan key={result.diverId} result={result} />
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
