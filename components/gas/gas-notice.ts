import {
  type CarriedCylinder,
  type Cylinder,
  isValidCylinder,
  type NamedMix,
} from '../../models/gas';
import {LIMITS} from '../../models/limits';
import type {Locale} from '../generic/locale';
import type {Message} from '../generic/Note';
import {gasName} from '../plan/gas-names';

export type Host = NamedMix & {cylinders: Cylinder[]};

/** For a sheet's foot, which stays in view when the cylinders are scrolled away. */
export const gasNotice = (
  locale: Locale,
  cylinders: CarriedCylinder[],
  host?: Host,
): Message | undefined => {
  const {t} = locale;
  if (!cylinders.every(isValidCylinder)) {
    return {kind: 'danger', title: t('cylinder.check')};
  }
  if (!host) {
    return undefined;
  }
  const most = LIMITS.cylindersOfMix;
  return host.cylinders.length + cylinders.length > most
    ? {kind: 'danger', title: t('errors.tooManyCylinders', {most})}
    : {kind: 'info', text: t('gas.joins', {gas: gasName(locale, host)})};
};
