import {cylinder, diveOf, EAN50, kitOf, loop, OXYGEN} from './planning';

const {abs, ceil, floor, max, min} = Math;

/** Lehmer's generator, so that a failing seed can be run again. */
export const seeded = seed => {
  const modulus = 2 ** 31 - 1;
  let state = ((seed * seed * 31 + seed * 7919) % (modulus - 1)) + 1;
  const next = () => (state = (state * 48271) % modulus) / modulus;
  const int = (low, high) => low + floor(next() * (high - low + 1));
  next();
  return {
    int,
    chance: share => next() < share,
    pick: (...choices) => choices[int(0, choices.length - 1)],
    some: (least, most, make) =>
      Array.from({length: int(least, most)}, (_, i) => make(i)),
  };
};

/** Gives each level the time to reach it, and drops any that would take too long. */
const reachable = (levels, {descentRate, ascentRate}) => {
  let fromM = 0;
  return levels
    .flatMap(([depthM, timeMin]) => {
      const rate = depthM > fromM ? descentRate : ascentRate;
      const travelMin = abs(depthM - fromM) / rate;
      if (travelMin > 300) {
        return [];
      }
      fromM = depthM;
      return `${depthM}/${max(timeMin, travelMin)}`;
    })
    .join(' ');
};

const bottomGasFor = ({pick}, depthM) => {
  if (depthM <= 40) {
    return pick([21, 0], [21, 0], [28, 0], [32, 0], [25, 25]);
  }
  return depthM <= 60
    ? pick([21, 0], [21, 35], [18, 45])
    : pick([15, 55], [12, 65], [10, 70]);
};

/** Dives that people make: standard gases, usual rates and gradient factors. */
export const ORDINARY = {
  site: ({int, pick}) => ({
    elevationM: pick(0, 0, int(0, 3000)),
    settings: {lastStopM: pick(3, 6), ppO2Deco: pick(1.6, 1.6, 1.5, 1.4)},
  }),
  levels: ({int, pick, some}, most) => {
    const depthM = pick(int(8, 40), int(8, 100), int(30, 200) * 0.3048);
    return [
      [depthM, int(3, ceil(1200 / depthM))],
      ...some(min(1, most - 1), most - 1, () => [
        pick(int(3, 12), int(3, floor(depthM))),
        int(1, 12),
      ]),
    ];
  },
  kit: (random, depthM) => {
    const {chance, int, pick} = random;
    const deco = [
      [21, 35],
      [35, 25],
      pick(EAN50, [40, 0]),
      pick(OXYGEN, OXYGEN, [80, 0]),
    ]
      .slice(depthM > 60 ? 0 : 2)
      .filter(() => chance(depthM > 40 ? 0.85 : 0.3))
      .map(gas => [...gas, {switchDepthM: chance(0.15) ? int(3, 45) : null}]);
    const gfHigh = int(60, 100);
    return {
      gf: [int(15, gfHigh), gfHigh],
      gases: [bottomGasFor(random, depthM), ...deco],
      travel: pick(null, 1, 1),
    };
  },
  options: ({chance, int, pick}) => ({
    surfaceIntervalMin: pick(int(30, 240), int(30, 1200)),
    descentRate: int(10, 25),
    ascentRate: int(6, 12),
    decoAscentRate: pick(null, int(1, 6)),
    oxygenBreaks: chance(0.4) ? {onMin: int(10, 20), offMin: int(3, 8)} : null,
  }),
};

/** Anything that the schemas allow, leaning towards their bounds. */
export const EXTREME = {
  site: ({int, pick}) => ({
    elevationM: pick(0, 5000, int(0, 5000)),
    settings: {
      lastStopM: pick(3, 6),
      ppO2Deco: pick(1, 1.6, int(100, 160) / 100),
    },
  }),
  levels: ({int, pick, some}, most) => {
    const repeatedM = int(1, 40);
    return some(1, most, () => [
      pick(
        1,
        repeatedM,
        repeatedM,
        int(10, 120) / 10,
        int(1, 50),
        pick(150, int(1, 150)),
      ),
      pick(1, 1, int(10, 200) / 10, int(1, 30), pick(300, int(1, 300))),
    ]);
  },
  kit: ({int, pick, some}) => {
    const gfHigh = pick(10, 100, int(10, 100), int(60, 100));
    return {
      gf: [pick(10, gfHigh, int(10, gfHigh)), gfHigh],
      sacBottom: pick(1, 20, 100),
      sacDeco: pick(1, 15, 100),
      travel: pick(null, 1, 2),
      gases: some(1, pick(3, 9), () => {
        const o2Pct = pick(5, 21, 100, int(5, 25), int(5, 100));
        return [
          o2Pct,
          pick(0, 100 - o2Pct, int(0, 100 - o2Pct)),
          {
            ...pick(cylinder(0.5, 10, 0), cylinder(12), cylinder(60, 350, 300)),
            switchDepthM: pick(null, null, int(1, 30), int(1, 150)),
          },
        ];
      }),
    };
  },
  options: ({chance, int, pick}) => {
    const crawl = pick(Number.MIN_VALUE, 1e-9, 0.05, 0.5);
    const ascentRate = chance(0.1) ? crawl : pick(9, 60, int(1, 60));
    return {
      surfaceIntervalMin: pick(0, 1, int(0, 300), int(0, 1500)),
      descentRate: pick(0.5, 18, 60, int(1, 60)),
      ascentRate,
      decoAscentRate: pick(
        null,
        null,
        ascentRate,
        min(ascentRate, pick(crawl, 3)),
      ),
      oxygenBreaks: pick(null, {onMin: pick(5, 12, 60), offMin: int(1, 15)}),
      whatIfMin: pick(1, 30),
      whatIfDepthM: pick(1, 15),
    };
  },
};

/** Puts some divers on the loop, with their bottom gas as diluent and as first bailout. */
const onLoop = (kit, {chance, int, pick}) => {
  const highSetpoint = pick(1.3, 1.2, int(4, 16) / 10);
  const isDiluentBailout = chance(0.3);
  return {
    ...kit,
    gases: isDiluentBailout
      ? kit.gases
      : [kit.gases[0], ...kit.gases].slice(0, 9),
    ...loop({
      highSetpoint,
      lowSetpoint: min(highSetpoint, pick(0.4, 0.7, 1.3)),
      deco: pick(null, {setpoint: pick(1.4, 1.6), fromDepthM: pick(6, 21)}),
      isDiluentBailout,
      bailoutGf: pick(null, {gfLow: int(40, 80), gfHigh: int(80, 100)}),
    }),
  };
};

/** A style with stops in feet on some dives, and some divers on the loop. */
export const withLoopsAndFeet = style => ({
  ...style,
  kit: (random, depthM) => {
    const kit = style.kit(random, depthM);
    return random.chance(0.6) ? onLoop(kit, random) : kit;
  },
  options: random => ({
    ...style.options(random),
    units: random.pick('metric', 'imperial'),
    problemMin: random.int(1, 3),
    turnRule: random.pick('none', 'thirds', 'sixths'),
  }),
  levelGas: ({pick}) => pick('', '', '@0', '@1', '@2r'),
});

const randomDive = (random, style, diverIds, mostLevels) => {
  const {chance, int, pick} = random;
  const levels = style.levels(random, mostLevels);
  const options = style.options(random);
  const kit = () => style.kit(random, levels[0][0]);
  const diverId = pick(...diverIds);
  const others = diverIds.filter(id => id !== diverId);
  const buddyIds = others.filter(() => chance(0.5));
  return diveOf(
    reachable(levels, options).replace(
      /\S+/g,
      level => level + (style.levelGas?.(random) ?? ''),
    ),
    {
      ...kit(),
      ...options,
      diverId,
      waterType: pick('salt', 'fresh'),
      switchMin: pick(1, int(1, 5)),
      safetyStop: pick(null, {depthM: pick(3, 5, 6.096), timeMin: int(1, 10)}),
      buddies: buddyIds.map(id => kitOf(id, kit())),
      satOutIds: others.filter(id => !buddyIds.includes(id) && chance(0.4)),
      sharedSchedule: chance(0.6),
    },
  );
};

/** A valid trip in a style, with at most this many dives, levels and divers. */
export const randomTrip = (
  seed,
  style,
  {dives = 1, levels = 1, divers = 1},
) => {
  const random = seeded(seed);
  const site = style.site(random);
  const diverIds = Array.from({length: divers}, (_, i) => `diver${i}`);
  const arrival =
    site.elevationM > 300 && random.chance(0.5)
      ? {
          fromElevationM: random.pick(0, random.int(0, 5000)),
          hours: random.pick(0, random.int(0, 24)),
        }
      : null;
  return {
    site: {...site, arrival},
    diverIds,
    dives: random.some(1, dives, () =>
      randomDive(random, style, diverIds, levels),
    ),
  };
};
