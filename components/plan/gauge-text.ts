import type {CylinderUse} from '../../engine';
import {partsOf} from '../../format';
import type {Locale} from '../generic/locale';
import {cylinderSize, gasName, gasTone} from './gas-names';

const holdsMinimum = ({minimum, startBar}: CylinderUse) =>
  minimum !== null && minimum.neededBar < startBar;

/** A turn within a bar of the start is no turn. */
const allowsTurn = ({turnBar, startBar}: CylinderUse) =>
  turnBar !== null && turnBar < startBar - 1;

/** A pressure, or words where the fill does not reach it; null with no minimum. */
export const minimumText = ({t, f}: Locale, use: CylinderUse) =>
  use.minimum &&
  (holdsMinimum(use)
    ? f.pressureNeeded(use.minimum.neededBar)
    : t('supply.overFill'));

/** A pressure, or words where nothing may be spent; null with no turn rule. */
export const turnText = ({t, f}: Locale, use: CylinderUse) => {
  if (use.turnBar === null) {
    return null;
  }
  return allowsTurn(use)
    ? f.pressureNeeded(use.turnBar)
    : t('supply.noneToSpend');
};

export interface Mark {
  /** Of the start pressure. */
  share: number;
  figure: string;
  word: string;
}

const marksOf = ({t, f}: Locale, use: CylinderUse): Mark[] => {
  const {cylinder, minimum, turnBar} = use;
  const mark = (bar: number, text: string, word: string) => ({
    share: bar / use.startBar,
    figure: partsOf(text).number,
    word,
  });
  const marks = [
    mark(
      cylinder.reserveBar,
      f.pressure(cylinder.reserveBar),
      t(use.role === 'stage' ? 'supply.marks.drop' : 'supply.marks.reserve'),
    ),
  ];
  if (minimum && holdsMinimum(use)) {
    const bar = minimum.neededBar;
    marks.push(mark(bar, f.pressureNeeded(bar), t('supply.marks.minimum')));
  }
  if (turnBar !== null && allowsTurn(use)) {
    marks.push(
      mark(turnBar, f.pressureNeeded(turnBar), t('supply.marks.turn')),
    );
  }
  return marks.sort((a, b) => a.share - b.share);
};

const remarksOn = ({t, f}: Locale, use: CylinderUse): string[] => {
  const {minimum, doneAtMin} = use;
  const remarks = [];
  if (doneAtMin !== null) {
    remarks.push(t('supply.doneAt', {time: f.timeLimit(doneAtMin)}));
  }
  if (minimum) {
    const depth = f.depth(minimum.depthM);
    // A diver on the loop stays on it, and hands over their bailout.
    const whose =
      use.role === 'bailout' || use.role === 'diluent' ? 'buddy' : 'two';
    remarks.push(
      holdsMinimum(use)
        ? t(`supply.minimumFor.${whose}`, {
            depth,
            left: f.pressureLeft(minimum.plannedBar),
          })
        : t(`supply.minimumOverFill.${whose}`, {depth}),
    );
  }
  if (use.turnBar !== null && !allowsTurn(use)) {
    remarks.push(t('supply.noTurn'));
  }
  return remarks;
};

/** One cylinder's gauge in words. `all` are the diver's, among which it is numbered. */
export const gaugeText = (
  locale: Locale,
  use: CylinderUse,
  all: CylinderUse[],
) => {
  const {t, f} = locale;
  const {gas, role, startBar, endBar} = use;
  const alike = all.filter(each => each.gas === gas && each.role === role);
  const hasRole =
    role !== 'deco' &&
    role !== 'bailout' &&
    (role !== 'back' || gas.cylinders.length > 1);
  return {
    name: gasName(locale, gas),
    about: [
      cylinderSize(locale, use.cylinder),
      hasRole && t(`supply.roles.${role}`),
      alike.length > 1 &&
        t('supply.numbered', {
          number: alike.indexOf(use) + 1,
          total: alike.length,
        }),
    ]
      .filter(Boolean)
      .join(f.dot),
    start:
      endBar > 0 ? partsOf(f.pressure(startBar)).number : f.pressure(startBar),
    end: endBar > 0 ? f.pressureLeft(endBar) : t('supply.empty'),
    shareLeft: Math.max(0, endBar / startBar),
    tone: use.hasDanger ? 'danger' : gasTone(gas),
    marks: marksOf(locale, use),
    uses: f.gasUsed(use.usedL),
    // Its ideal-gas figure would read as gas left in a cylinder that is done.
    available: use.doneAtMin === null ? f.gasLeft(use.availableL) : null,
    remarks: remarksOn(locale, use).join('\n'),
  };
};
