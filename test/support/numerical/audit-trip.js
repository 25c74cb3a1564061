import {auditSchedule, SLACK_PCT} from './audit-schedule';
import {airPressure, expose, gradientPct, rest, saturated} from './body';

const {abs, ceil, max} = Math;

const hasSurfaced = ({kind}) => kind === 'deco' || kind === 'noStop';
const shownMin = plan => ceil(plan.totalRunTimeMin - 1e-7);

const exposeTo = (segments, body, barAt) =>
  segments.reduce(
    (before, each) =>
      expose(
        before,
        each,
        barAt(each.fromM),
        barAt(each.toM),
        each.durationMin,
      ),
    body,
  );

/** A bailout is audited as a dive that begins where the diver leaves the loop. */
const auditBailout = ({kit, plan: {bailout}, body}, {options}, barAt) => {
  const onLoop = bailout.segments.filter(each => each.setpoint !== null);
  const [problem, ...ascent] = bailout.segments.slice(onLoop.length);
  const level = {depthM: bailout.fromM, timeMin: options.problemMin};
  // Only a dive's first level is left at once, so a later one gets an empty one before it.
  const isLater = onLoop.filter(each => each.kind === 'level').length > 1;
  const diver = {
    kit: {...kit, ...kit.rebreather.bailoutGf},
    body: exposeTo(onLoop, body, barAt),
    plan: {
      ...bailout,
      segments: [
        ...(isLater ? [{...problem, durationMin: 0}] : []),
        problem,
        ...ascent,
      ],
    },
  };
  const dive = {
    levels: isLater ? [{...level, timeMin: 0}, level] : [level],
    options: {...options, safetyStop: null},
  };
  return auditSchedule([diver], dive, barAt).faults.map(
    fault => `${kit.diverId} bails out: ${fault}`,
  );
};

/** Carries every diver's tissues through a trip, and audits each schedule. */
export const auditTrip = (tripDives, {elevationM, arrival}, diverIds) => {
  const surfaceBar = airPressure(elevationM);
  const home = saturated(airPressure(arrival?.fromElevationM ?? elevationM));
  const arrived = rest(home, surfaceBar, (arrival?.hours ?? 0) * 60);
  const states = new Map(diverIds.map(id => [id, {body: arrived, outMin: 0}]));
  const faults = [];
  let clockMin = 0;

  const entering = id => {
    const {body, outMin} = states.get(id);
    return rest(body, surfaceBar, max(0, clockMin - outMin));
  };
  const surface = (id, body, plan) =>
    states.set(id, {
      body,
      outMin: max(states.get(id).outMin, clockMin + shownMin(plan)),
    });

  for (const {dive, results, index} of tripDives) {
    if (!results.every(hasSurfaced)) {
      break;
    }
    clockMin += index ? dive.start.intervalMin : 0;
    const barAt = depthM =>
      surfaceBar + depthM / (dive.options.waterType === 'salt' ? 10 : 10.3);
    const listed = dive.team.map((kit, i) => ({
      kit,
      plan: results[i],
      body: entering(kit.diverId),
    }));
    for (const team of dive.options.sharedSchedule
      ? [listed]
      : listed.map(one => [one])) {
      const audit = auditSchedule(team, dive, barAt);
      team.forEach(({kit, plan}, i) => {
        const gfPct = gradientPct(audit.bodies[i], surfaceBar);
        if (!(abs(gfPct - plan.surfacingGfPct) < SLACK_PCT)) {
          audit.faults.push(`${kit.diverId} surfaces at GF ${gfPct}`);
        }
        surface(kit.diverId, audit.bodies[i], plan);
      });
      faults.push(...audit.faults.map(fault => `dive ${index + 1}: ${fault}`));
    }
    faults.push(
      ...listed
        .filter(({plan}) => plan.bailout && hasSurfaced(plan.bailout))
        .flatMap(diver => auditBailout(diver, dive, barAt)),
    );
    const accounted = [
      ...listed.map(({kit}) => kit.diverId),
      ...dive.offTeam.map(each => each.diverId),
    ];
    for (const id of diverIds.filter(each => !accounted.includes(each))) {
      const body = exposeTo(results[0].segments, entering(id), barAt);
      surface(id, body, results[0]);
    }
    clockMin += shownMin(results[0]);
  }
  return faults;
};
