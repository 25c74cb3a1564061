import {View} from 'react-native';
import {type PlannedDive, planOf, type TeamComparison} from '../../engine';
import {useDivers} from '../../state/library';
import {Button} from '../generic/Button';
import {Pair} from '../generic/Figures';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {Text} from '../generic/Text';
import {diverName, gradientsName} from '../plan/names';
import {warningsOf} from '../plan/team-warnings';
import {CaseRow} from '../whatif/CaseRow';

interface Props extends TeamComparison {
  tripDive: PlannedDive;
  onChange(isShared: boolean): void;
}

/** Each diver's own plan, who sets each limit, and the one schedule for all. */
export const Comparison = ({
  tripDive,
  alone,
  together,
  limits,
  onChange,
}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const divers = useDivers();
  const nameOf = (id: string) => diverName(locale, divers, id);
  const isShared = tripDive.dive.options.sharedSchedule;
  const apart = {
    ...tripDive,
    dive: {...tripDive.dive, sharedSchedule: false},
    results: alone,
  };
  const joint = planOf({...tripDive, results: together});
  const dangers = warningsOf(locale, divers, together, 'danger');

  return (
    <>
      <View>
        <Text bold tone="label">
          {t('team.ownPlans')}
        </Text>
        {tripDive.dive.team.map((kit, member) => (
          <CaseRow
            key={kit.diverId}
            name={`${nameOf(kit.diverId)}${f.dot}${gradientsName(kit)}`}
            tripDive={apart}
            member={member}
            baseMin={planOf(apart)?.totalRunTimeMin}>
            <Pair
              label={t('plan.cns')}
              value={f.load(planOf(apart, member)?.cnsPct ?? 0)}
            />
          </CaseRow>
        ))}
      </View>
      <View>
        {(['stops', 'gas', 'oxygen'] as const).map(limit => (
          <Pair
            key={limit}
            label={t(`team.limits.${limit}`)}
            value={limits[limit].map(nameOf).join(f.dot) || '–'}
          />
        ))}
      </View>
      {joint && dangers.length === 0 ? (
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
      <Button
        look={isShared ? 'secondary' : 'primary'}
        label={t(isShared ? 'team.useSeparate' : 'team.useShared')}
        onPress={() => onChange(!isShared)}
      />
    </>
  );
};
