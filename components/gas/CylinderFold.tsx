import type {PropsWithChildren} from 'react';
import {type CarriedCylinder, isValidCylinder} from '../../models/gas';
import {Fold} from '../generic/Fold';
import {useLocale} from '../generic/locale';
import {filledName} from '../plan/gas-names';

interface Props {
  title: string;
  cylinders: CarriedCylinder[];
  startsOpen?: boolean;
}

/** Cylinder fields folded down to a name, unless they hold an error. */
export const CylinderFold = ({
  title,
  cylinders,
  startsOpen,
  children,
}: PropsWithChildren<Props>) => {
  const locale = useLocale();
  const hasError = !cylinders.every(isValidCylinder);
  return (
    <Fold
      title={title}
      summary={cylinders.map(each => filledName(locale, each)).join('\n')}
      startsOpen={startsOpen || hasError}
      locked={hasError}>
      {children}
    </Fold>
  );
};
