import type {Dive} from '../../models/dive';
import type {CarriedGas} from '../../models/gas';
import {openCircuit} from '../breathing';
import {surfaceMinutes} from '../breathing/gas-use';
import type {Water} from '../pressure';
import {hasPlan, type Schedule} from '../results';
import {emergencyAscentUntil} from '../schedule/early-ascent';
import {isStop, type Segment} from '../segments';
import {namedStopM} from '../stop-grid';

/** A deco gas breathed deeper than this stop has a minimum of its own. */
export const ownMinimumBelowM = ({options}: Dive): number =>
  namedStopM(options.units, 21);

/** After a switch at `deepM` or above, a diver draws on no gas that has a minimum. */
const isPastSharing = (segments: Segment[], deepM: number) => {
  const {gas, setpoint} = segments[segments.length - 1];
  return (
    setpoint !== null ||
    (gas !== segments[0].gas &&
      gas !== segments.findLast(each => each.fromM > deepM)?.gas)
  );
};

/** Litres from one segment on, up to the next change of gas or the surface. */
export const litresUntilSwitch = (
  segments: Segment[],
  from: number,
  water: Water,
): number => {
  let litres = 0;
  for (let i = from; segments[i]?.gas === segments[from].gas; i++) {
    litres += segments[i].sac * surfaceMinutes(water, segments[i]);
  }
  return litres;
};

/** The rest of the dive as planned, breathed as in an emergency. */
const asPlanned = (
  problem: Segment,
  level: Segment,
  rest: Segment[],
  sacBottom: number,
) => {
  const firstRow = rest.findIndex(isStop);
  return [
    problem,
    ...rest.map((segment, index) => ({
      ...segment,
      gas: segment.gas === level.gas ? problem.gas : segment.gas,
      sac: firstRow >= 0 && index >= firstRow ? sacBottom : problem.sac,
    })),
  ];
};

/**
 * Gives the team's emergency ascent from a level, in which all on open circuit start
 * on one gas and breathe like the heaviest of them. `exits` holds each diver's dive
 * up to the end of each level. The segments may end once nobody needs shared gas, and
 * a diver for whom there is no way up has none.
 */
export const sharedAscents = (
  dive: Dive,
  schedules: Schedule[],
  exits: Segment[][][],
  water: Water,
) => {
  const {team, options} = dive;
  const deepM = ownMinimumBelowM(dive);
  const sacBottom = Math.max(
    ...team.map(kit => (kit.rebreather ? 0 : kit.sacBottom)),
  );

  const plan = (gas: CarriedGas, level: number) => {
    const divers = team.flatMap((kit, member) => {
      const before = exits[member][level];
      return before
        ? {
            member,
            kit: {...kit, sacBottom, gases: [gas, ...kit.gases.slice(1)]},
            before,
            breathing: kit.rebreather
              ? before[before.length - 1]
              : openCircuit(gas),
            stressedSac: sacBottom * options.stressFactor,
          }
        : [];
    });
    const {ascents, hasWayUp} = emergencyAscentUntil(
      options,
      water,
      divers,
      segments => isPastSharing(segments, deepM),
    );
    const byMember: (Segment[] | undefined)[] = [];
    ascents.forEach((ascent, index) => {
      const {member, before} = divers[index];
      const planned = schedules[member];
      if (hasWayUp) {
        byMember[member] = ascent;
      } else if (hasPlan(planned)) {
        const [end, ...rest] = planned.segments.slice(before.length - 1);
        byMember[member] = asPlanned(ascent[0], end, rest, sacBottom);
      }
    });
    return byMember;
  };

  const known = new Map<string, ReturnType<typeof plan>>();
  return (gas: CarriedGas, level: number) => {
    const key = `${gas.o2Pct}/${gas.hePct} ${level}`;
    const ascents = known.get(key) ?? plan(gas, level);
    known.set(key, ascents);
    return ascents;
  };
};
