import type {PropsWithChildren} from 'react';
import {type PlannedDive, planOf} from '../../engine';
import {useDivers} from '../../state/library';
import {Fold} from '../generic/Fold';
import {useLocale} from '../generic/locale';
import {Text} from '../generic/Text';
import {Notes} from './Notes';
import {StopTable} from './StopTable';
import {SupplyRow} from './SupplyRow';
import {groupWarnings, warningsOf} from './team-warnings';
import {verdictOf} from './verdict';

const Cautions = ({tripDive}: {tripDive: PlannedDive}) => {
  const locale = useLocale();
  const divers = useDivers();
  return (
    <Notes messages={warningsOf(locale, divers, tripDive.results, 'caution')} />
  );
};

/**
 * The verdict, then any further notes as children, one diver's stop table and gas,
 * and the whole team's cautions.
 */
export const PlanDetails = ({
  tripDive,
  member,
  children,
}: PropsWithChildren<{tripDive: PlannedDive; member: number}>) => {
  const locale = useLocale();
  const {t} = locale;
  const divers = useDivers();
  const plan = planOf(tripDive, member);
  const count = groupWarnings(tripDive.results, 'caution').length;
  return (
    <>
      <Notes messages={verdictOf(locale, divers, tripDive, member)} />
      {children}
      {plan && (
        <>
          <StopTable segments={plan.segments} />
          <Text kind="heading">{t('table.gas')}</Text>
          {plan.cylinders.map((supply, index) => (
            <SupplyRow key={index} supply={supply} segments={plan.segments} />
          ))}
        </>
      )}
      {count > 0 && (
        <Fold tone="caution" title={t('plan.cautions', {count})}>
          <Cautions tripDive={tripDive} />
        </Fold>
      )}
    </>
  );
};
