import {UNIT_SPACE} from '../../format';
import type {Dive} from '../../models/dive';
import {type CarriedGas, startBarOf} from '../../models/gas';
import type {Kit} from '../../models/kit';
import type {Locale} from '../generic/locale';
import {cylinderSizes, fractionsName, setpointsName} from '../plan/gas-names';
import {gradientsName} from '../plan/names';
import {bottomTimeText} from '../plan/plan-text';
import {loopFacts} from '../team/kit-changes';

/** One input of a dive in words. Variants are compared by those of the same key. */
export interface Fact {
  key: string;
  text: string;
  /** What is compared, where that is less than the text. */
  value?: string;
  /** What a variant without this fact lacks. Unset, its absence goes without saying. */
  what?: string;
  /** The buddy's name, if it is not about the diver shown. */
  whose?: string;
}

const gasFacts = (locale: Locale, gas: CarriedGas, index: number): Fact[] => {
  const {t, f} = locale;
  const name = fractionsName(locale, gas);
  const key = index ? name : 'bottom';
  const {cylinders, switchDepthM} = gas;
  const details = [
    cylinderSizes(locale, cylinders),
    cylinders.map(each => f.pressure(startBarOf(each))).join(' + '),
    t('compare.reserve', {
      pressure: cylinders.map(each => f.pressure(each.reserveBar)).join(' + '),
    }),
    switchDepthM === null ? '' : f.stopDepth(switchDepthM),
    gas.name,
    gas.isTravel ? t('table.travel') : '',
  ];
  return [
    {key, text: name, what: name},
    ...details.map((value, i) => ({
      key: `${key} ${i}`,
      value,
      text: value ? `${name} ${value}` : name,
    })),
  ];
};

export const kitFacts = (locale: Locale, kit: Kit): Fact[] => {
  const {t, f} = locale;
  const loop = kit.rebreather;
  return [
    {key: 'gf', text: t('plan.gf') + UNIT_SPACE + gradientsName(kit)},
    {
      key: 'loop',
      text: loop
        ? t('sideBySide.setpoint', {setpoint: setpointsName(locale, loop)})
        : t('compare.openCircuit'),
    },
    ...(loop
      ? [
          ...loopFacts(locale, loop),
          [
            t('gas.oxygen') + f.dot + t('cylinder.startPressure'),
            f.pressure(startBarOf(loop.oxygenCylinder)),
          ],
        ].map(pair => ({key: pair[0], text: pair.join(' ')}))
      : []),
    ...kit.gases.flatMap((gas, index) => gasFacts(locale, gas, index)),
  ];
};

export const levelFacts = (locale: Locale, dive: Dive, kit: Kit): Fact[] => {
  const {t, f} = locale;
  const depths = dive.levels.map(({depthM, gasIds, isResting}) => {
    const gas = kit.gases.find(({id}) => id === gasIds[kit.diverId]);
    return [
      f.depth(depthM),
      gas && fractionsName(locale, gas),
      isResting && t('card.resting'),
    ]
      .filter(Boolean)
      .join(' ');
  });
  return [
    {key: 'depths', text: depths.join(' + ')},
    {key: 'times', text: bottomTimeText(locale, dive)},
  ];
};
