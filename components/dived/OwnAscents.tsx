import {surfacingMin} from '../../models/clock';
import type {Dive} from '../../models/dive';
import {entryFor, runTimeMinOf} from '../../models/dived';
import {useDivers} from '../../state/library';
import {LinkButton} from '../generic/Button';
import {useLocale} from '../generic/locale';
import {Note} from '../generic/Note';
import {diverName} from '../plan/names';
import {type DivedForm, membersIn, type Scope, surfacingApart} from './form';

interface Props {
  /** As the form has it. */
  dive: Dive;
  scope: Scope;
  onChange(change: Partial<DivedForm>): void;
}

/** The form shows one surfacing time, so it must name whoever is credited with other stops. */
export const OwnAscents = ({dive, scope, onChange}: Props) => {
  const locale = useLocale();
  const {t, f} = locale;
  const divers = useDivers();
  const [first] = membersIn(dive, scope);
  const endMinOf = (member: number) => {
    const {startMin, steps} = entryFor(dive, member);
    return surfacingMin(startMin, runTimeMinOf(steps));
  };
  const lines = surfacingApart(dive, scope).map(member =>
    t('dived.ownAscent', {
      name: diverName(locale, divers, dive.team[member].diverId),
      time: f.clock(endMinOf(member)),
    }),
  );
  const minutes = endMinOf(first) - entryFor(dive, first).startMin;
  return (
    lines.length > 0 && (
      <Note kind="caution" text={lines.join('\n')}>
        <LinkButton
          icon="diver"
          label={t('dived.allSurfaced', {time: f.clock(endMinOf(first))})}
          onPress={() => onChange({end: {kind: 'runTime', minutes}})}
        />
      </Note>
    )
  );
};
