const DIVE = {
  depthM: 40,
  bottomTimeMin: 20,
  bottomGas: [21, 0],
  gf: [30, 70],
};

export const tripWith = (dive, trip) => ({
  id: 'wreck',
  elevationM: 0,
  water: 'salt',
  lastStopM: 3,
  dives: [{...DIVE, ...dive}],
  ...trip,
});
