import type {PropsWithChildren} from 'react';
import {type DiveLeg, planOf} from '../../engine/trip/leg';
import {useDivers} from '../../state/library';
import {Fold} from '../generic/Fold';
import {Text} from '../generic/Text';
import {useWords} from '../generic/words';
import {Notes} from './Notes';
import {StopTable} from './StopTable';
import {SupplyRow} from './SupplyRow';
import {groupWarnings, warningsOf} from './team-warnings';
import {verdictOf} from './verdict';

const Cautions = ({leg}: {leg: DiveLeg}) => {
  const words = useWords();
  const divers = useDivers();
  return <Notes messages={warningsOf(words, divers, leg.results, 'caution')} />;
};

/**
 * The verdict, then any further notes as children, one diver's stop table and gas,
 * and the whole team's cautions.
 */
export const PlanDetails = ({
  leg,
  member,
  children,
}: PropsWithChildren<{leg: DiveLeg; member: number}>) => {
  const words = useWords();
  const {t} = words;
  const divers = useDivers();
  const plan = planOf(leg, member);
  const count = groupWarnings(leg.results, 'caution').length;
  return (
    <>
      <Notes messages={verdictOf(words, divers, leg, member)} />
      {children}
      {plan && (
        <>
          <StopTable segments={plan.segments} />
          <Text kind="heading">{t('table.gas')}</Text>
          {plan.supplies.map(supply => (
            <SupplyRow
              key={supply.gas.id}
              supply={supply}
              segments={plan.segments}
            />
          ))}
        </>
      )}
      {count > 0 && (
        <Fold tone="caution" title={t('plan.cautions', {count})}>
          <Cautions leg={leg} />
        </Fold>
      )}
    </>
  );
};
