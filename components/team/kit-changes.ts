import type {CarriedCylinder, CarriedGas} from '../../models/gas';
import type {Kit} from '../../models/kit';
import type {Rebreather} from '../../models/rebreather';
import type {LabelledText} from '../generic/Figures';
import type {Locale} from '../generic/locale';
import {
  cylinderName,
  fractionsName,
  gasAndSize,
  roleName,
  setpointsName,
} from '../plan/gas-names';
import {gradientsName} from '../plan/names';

export const loopFacts = (locale: Locale, loop: Rebreather): LabelledText[] => {
  const {t, f} = locale;
  const none = t('refill.none');
  return [
    [t('fields.fromDepthM'), loop.deco ? f.depth(loop.deco.fromDepthM) : none],
    [t('fields.scrubberMin'), f.minutes(loop.scrubberMin)],
    [t('loop.oxygenCylinder'), cylinderName(locale, loop.oxygenCylinder)],
    [
      t('loop.oxygenCylinder') + f.dot + t('cylinder.reserve'),
      f.pressure(loop.oxygenCylinder.reserveBar),
    ],
    [t('fields.oxygenRate'), f.amount('oxygenRate', loop.oxygenRate)],
    [t('fields.loopVolumeL'), f.amount('waterVolume', loop.loopVolumeL)],
    [
      t('loop.diluentIsBailout'),
      t(loop.isDiluentBailout ? 'refill.yes' : 'refill.no'),
    ],
    [t('loop.sacBailout'), f.amount('sac', loop.sacBailout)],
    [
      t('loop.ownGradients'),
      loop.bailoutGf ? gradientsName(loop.bailoutGf) : none,
    ],
  ];
};

const gasFacts = (locale: Locale, gas: CarriedGas): LabelledText[] => {
  const {t, f} = locale;
  const pressures = (barOf: (cylinder: CarriedCylinder) => number | null) =>
    gas.cylinders
      .flatMap(each => barOf(each) ?? [])
      .map(f.pressure)
      .join(' + ');
  return [
    [t('cylinder.workingPressure'), pressures(each => each.workingPressureBar)],
    [t('cylinder.startPressure'), pressures(each => each.startPressureBar)],
    [t('cylinder.reserve'), pressures(each => each.reserveBar)],
    [
      t('gas.switchDepth'),
      gas.switchDepthM ? f.depth(gas.switchDepthM) : t('gas.deepestAllowed'),
    ],
  ];
};

/** All that a kit holds, each fact under a label of its own. `isLoop` chooses the labels. */
const factsOf = (locale: Locale, kit: Kit, isLoop: boolean) => {
  const {t, f} = locale;
  const {gases, rebreather} = kit;
  const none = t('refill.none');
  const listed = (some: CarriedGas[]) =>
    some.map(gas => gasAndSize(locale, gas)).join(', ') || none;
  const travel = gases.find(gas => gas.isTravel);
  const bottom = roleName(locale, 'bottom', isLoop);
  return new Map([
    [t('plan.gf'), gradientsName(kit)],
    [t('fields.sacBottom'), f.amount('sac', kit.sacBottom)],
    [t('fields.sacDeco'), f.amount('sac', kit.sacDeco)],
    [t('divers.ownEndLimit'), kit.maxEndM ? f.depth(kit.maxEndM) : none],
    [t('loop.title'), rebreather ? setpointsName(locale, rebreather) : none],
    [bottom, listed(gases.slice(0, 1))],
    [roleName(locale, 'deco', isLoop), listed(gases.slice(1))],
    [t('gas.travelGas'), travel ? fractionsName(locale, travel) : none],
    ...gases.flatMap((gas, index) =>
      gasFacts(locale, gas).map(
        ([label, value]): LabelledText => [
          (index ? fractionsName(locale, gas) : bottom) + f.dot + label,
          value,
        ],
      ),
    ),
    ...(rebreather ? loopFacts(locale, rebreather) : []),
  ]);
};

export interface KitChange {
  label: string;
  from: string;
  to: string;
}

/** How two kits differ. A gas that only one has is named, without its details. */
export const kitChanges = (
  locale: Locale,
  before: Kit,
  after: Kit,
): KitChange[] => {
  const isLoop = after.rebreather !== null;
  const was = factsOf(locale, before, isLoop);
  return [...factsOf(locale, after, isLoop)].flatMap(([label, to]) => {
    const from = was.get(label);
    return from && to && from !== to ? {label, from, to} : [];
  });
};
