import {type CarriedCylinder, startBarOf} from '../../models/gas';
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

const loopFacts = (locale: Locale, loop: Rebreather): LabelledText[] => {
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

/** All that a kit holds, each fact under a label of its own. */
const factsOf = (locale: Locale, kit: Kit): LabelledText[] => {
  const {t, f} = locale;
  const {gases, rebreather} = kit;
  const none = t('refill.none');
  const listed = (some: Kit['gases']) =>
    some.map(gas => gasAndSize(locale, gas)).join(', ') || none;
  const travel = gases.find(gas => gas.isTravel);

  const gasFacts = gases.flatMap((gas, index): LabelledText[] => {
    const of =
      (index ? fractionsName(locale, gas) : t('gas.bottomGas')) + f.dot;
    const pressures = (barOf: (cylinder: CarriedCylinder) => number) =>
      gas.cylinders.map(each => f.pressure(barOf(each))).join(' + ');
    return [
      [of + t('cylinder.startPressure'), pressures(startBarOf)],
      [
        of + t('cylinder.workingPressure'),
        pressures(each => each.workingPressureBar),
      ],
      [of + t('cylinder.reserve'), pressures(each => each.reserveBar)],
      [
        of + t('gas.switchDepth'),
        gas.switchDepthM ? f.depth(gas.switchDepthM) : t('gas.deepestAllowed'),
      ],
    ];
  });

  return [
    [t('plan.gf'), gradientsName(kit)],
    [t('fields.sacBottom'), f.amount('sac', kit.sacBottom)],
    [t('fields.sacDeco'), f.amount('sac', kit.sacDeco)],
    [t('divers.ownEndLimit'), kit.maxEndM ? f.depth(kit.maxEndM) : none],
    [t('loop.title'), rebreather ? setpointsName(locale, rebreather) : none],
    [t('gas.bottomGas'), listed(gases.slice(0, 1))],
    [t('gas.decoGas'), listed(gases.slice(1))],
    [t('gas.travelGas'), travel ? fractionsName(locale, travel) : none],
    ...gasFacts,
    ...(rebreather ? loopFacts(locale, rebreather) : []),
  ];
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
  const {t} = locale;
  const was = new Map(factsOf(locale, before));
  const isLoop = after.rebreather !== null;
  const worded = (label: string) =>
    label
      .replace(t('gas.bottomGas'), roleName(locale, 'bottom', isLoop))
      .replace(t('gas.decoGas'), roleName(locale, 'deco', isLoop));
  return [...new Map(factsOf(locale, after))].flatMap(([label, to]) => {
    const from = was.get(label) ?? to;
    return from === to ? [] : {label: worded(label), from, to};
  });
};
