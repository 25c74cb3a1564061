import {type CylinderUse, isAssessed, type PlanResult} from '../../engine';
import type {Dive} from '../../models/dive';
import type {Kit} from '../../models/kit';
import type {LabelledText} from '../generic/Figures';
import type {Locale} from '../generic/locale';
import {gasLabels} from '../plan/gas-labels';
import {cylinderSize, fractionsName, gasName, gasTone} from '../plan/gas-names';
import {minimumText, turnText} from '../plan/gauge-text';
import {gradientsName} from '../plan/names';
import {optionPairs} from '../plan/option-pairs';
import {breathingName} from '../sidebyside/text';

/** A cylinder's size, after its job where that is not plain: Stage AL80. */
export const cylinderText = (
  locale: Locale,
  {cylinder, role}: Pick<CylinderUse, 'cylinder' | 'role'>,
) =>
  role === 'back' || role === 'deco'
    ? cylinderSize(locale, cylinder)
    : `${locale.t(`card.roles.${role}`)} ${cylinderSize(locale, cylinder)}`;

const cylinderLine = (locale: Locale, use: CylinderUse) => {
  const {t, f} = locale;
  const {role, cylinder, doneAtMin} = use;
  const pressure = f.pressure(cylinder.reserveBar);
  return [
    cylinderText(locale, use),
    f.pressure(use.startBar),
    role === 'stage'
      ? t('card.dropAt', {pressure})
      : doneAtMin !== null && t('card.changeAt', {pressure}),
    doneAtMin !== null && t('card.doneAt', {time: f.timeLimit(doneAtMin)}),
  ]
    .filter(Boolean)
    .join(f.dot);
};

/** Each gas with its switch depth, and a line for each cylinder of it. */
export const gasFacts = (locale: Locale, kit: Kit, result: PlanResult) => {
  const {cylinders = [], segments = []} = isAssessed(result) ? result : {};
  const labels = kit.rebreather ? [] : gasLabels(locale, kit, segments);
  return [...new Set(cylinders.map(use => use.gas))].map(gas => ({
    label:
      labels.find(each => each.gas.id === gas.id)?.label ??
      gasName(locale, gas),
    tone: gasTone(gas),
    cylinders: cylinders
      .filter(use => use.gas === gas)
      .map(use => cylinderLine(locale, use)),
  }));
};

export type GasFact = ReturnType<typeof gasFacts>[number];

/** A minimum under the reserve must not pass for the lowest pressure to plan on. */
const reserveText = ({f}: Locale, {cylinder, minimum}: CylinderUse) =>
  minimum && minimum.neededBar < cylinder.reserveBar
    ? f.pressure(cylinder.reserveBar)
    : null;

/** The pressures to watch for. Any but the back gas's names its mix. */
export const gaugePairs = (locale: Locale, result: PlanResult) =>
  (isAssessed(result) ? result.cylinders : []).flatMap(use => {
    const {t} = locale;
    const gas = use.role === 'back' ? '' : ` ${fractionsName(locale, use.gas)}`;
    return [
      [t('supply.turn'), turnText(locale, use)],
      [t('card.minimum') + gas, minimumText(locale, use)],
      [t('cylinder.reserve') + gas, reserveText(locale, use)],
    ].filter((pair): pair is LabelledText => pair[1] !== null);
  });

/** What is breathed at each level. A lone level on the bottom gas goes without saying. */
export const levelPairs = (
  locale: Locale,
  {levels}: Dive,
  kit: Kit,
  result: PlanResult,
): LabelledText[] => {
  const {t, f} = locale;
  const breathed = isAssessed(result)
    ? result.segments.filter(segment => segment.kind === 'level')
    : [];
  const isPlain =
    levels.length === 1 &&
    !levels[0].isResting &&
    breathed[0]?.gas.id === kit.gases[0].id;
  return (isPlain ? [] : breathed).map((segment, index) => [
    t('card.level', {number: index + 1}),
    [
      f.depth(levels[index].depthM),
      f.minutes(levels[index].timeMin),
      breathingName(locale, segment),
      ...(levels[index].isResting ? [t('card.resting')] : []),
    ].join(f.dot),
  ]);
};

const loopPairs = ({t, f}: Locale, kit: Kit): LabelledText[] => {
  if (!kit.rebreather) {
    return [];
  }
  const {lowSetpoint, highSetpoint, deco, bailoutGf, sacBailout} =
    kit.rebreather;
  const setpoints = [
    f.plain(lowSetpoint),
    f.plain(highSetpoint),
    ...(deco
      ? [`${f.plain(deco.setpoint)} (${f.depth(deco.fromDepthM)})`]
      : []),
  ];
  const gradients = `${t('plan.gf')} ${gradientsName(bailoutGf ?? kit)}`;
  return [
    [t('card.setpoints'), setpoints.join(' / ')],
    [t('card.roles.bailout'), gradients + f.dot + f.amount('sac', sacBailout)],
  ];
};

/** The settings that a diver's plan rests on. */
export const settingPairs = (
  locale: Locale,
  dive: Dive,
  kit: Kit,
): LabelledText[] => [
  [locale.t('plan.gf'), gradientsName(kit)],
  ...loopPairs(locale, kit),
  ...optionPairs(locale, dive, kit),
];
