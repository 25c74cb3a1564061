/** A level's time includes the travel to it. */
export interface Level {
  depthM: number;
  timeMin: number;
}

/** The first level is a dive's own depth and time; `levels` follow it. */
export interface Profile {
  maxDepthM: number;
  bottomTimeMin: number;
  levels: Level[];
}

export const levelsOf = (profile: Profile): Level[] => [
  {depthM: profile.maxDepthM, timeMin: profile.bottomTimeMin},
  ...profile.levels,
];

export const profileOf = ([first, ...levels]: Level[]): Profile => ({
  maxDepthM: first.depthM,
  bottomTimeMin: first.timeMin,
  levels,
});

/** A later level may be deeper than the first. */
export const deepestM = (profile: Profile): number =>
  Math.max(...levelsOf(profile).map(level => level.depthM));

export const totalBottomMin = (profile: Profile): number =>
  levelsOf(profile).reduce((sum, level) => sum + level.timeMin, 0);
