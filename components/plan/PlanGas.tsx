import {View} from 'react-native';
import type {PlannedDive, Surfaced} from '../../engine';
import {useDivers} from '../../state/library';
import {useLocale} from '../generic/locale';
import {bailoutPairs, loopPairs} from './fact-pairs';
import {Gauges} from './Gauges';
import {diverName} from './names';
import {Pairs} from './Pairs';

interface Props {
  tripDive: PlannedDive;
  member: number;
  plan: Surfaced;
}

/** A diver's gauges. On a rebreather, the loop's and then those of the worst bailout. */
export const PlanGas = ({tripDive, member, plan}: Props) => {
  const locale = useLocale();
  const {t} = locale;
  const kit = tripDive.dive.team[member];
  const {rebreather} = kit;
  const {cylinders: all, bailout} = plan;
  const label = diverName(locale, useDivers(), kit.diverId);
  const whose = (value: string) =>
    tripDive.dive.team.length > 1
      ? t('common.labelled', {label, value})
      : value;
  if (!rebreather) {
    return <Gauges title={whose(t('table.gas'))} cylinders={all} all={all} />;
  }
  const forBailout = all.filter(
    ({role}) =>
      role === 'bailout' || (role === 'diluent' && rebreather.isDiluentBailout),
  );
  return (
    <>
      {bailout && (
        <View>
          <Gauges
            title={whose(t('onLoop.bailoutGas'))}
            cylinders={forBailout}
            all={all}
          />
          <Pairs pairs={bailoutPairs(locale, kit, bailout)} />
        </View>
      )}
      <View>
        <Gauges
          title={whose(t('onLoop.loopGas'))}
          cylinders={all.filter(each => !forBailout.includes(each))}
          all={all}
        />
        <Pairs pairs={loopPairs(locale, tripDive, plan)} />
      </View>
    </>
  );
};
