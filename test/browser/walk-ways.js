const TRIP = /Elevation.*dives?$/;
const DIVE = /\sm\d\d:\d\d/;
const DIVE_MENU = /^Actions for (A|B|C|Dive \d+)$/;
const PLANNER = [TRIP, DIVE];

/**
 * Where the random walk must get to: a heading or control that only that place
 * has, and then the controls that lead there from home.
 */
export const WAYS = {
  'quick plan': [/^To trip$/, /^Quick plan.*\smin/],
  planner: [/^Next dive$/, ...PLANNER],
  'no-stop table': [/^Tissues, /, /^No-stop table$/],
  levels: [/^Resting at level 1$/, ...PLANNER, /^Levels \d/],
  team: [/^Add buddy$/, ...PLANNER, /^Team /],
  options: [/^Oxygen breaks$/, ...PLANNER, /^Options /],
  gas: [/^Own name/, ...PLANNER, /^Bottom gas,/, /^Edit mix/],
  rebreather: [/^Scrubber time/, ...PLANNER, /^Loop/],
  bailout: [/^Bailout SAC/, ...PLANNER, /^Bailout:/],
  tissues: [/^A minute later$/, ...PLANNER, /^Open the profile/],
  'what-ifs': [/^Longer by/, ...PLANNER, /^What if/],
  solver: [/^Also cap the run time$/, ...PLANNER, /^Longest bottom time$/],
  compare: [/^Add a variant$/, ...PLANNER, /^Compare/],
  range: [/^Depth step/, ...PLANNER, /^Range table$/],
  card: [/^Slate$/, ...PLANNER, /^Share card$/],
  print: [/^Share PDF$/, ...PLANNER, /^Share card$/, /^PDF$/],
  'fill list': [/^Share as picture$/, /^Actions for Reef$/, /^Fill list$/],
  blender: [/^Top-up gas$/, /^Blend a gas$/],
  'as dived': [/^Started at$/, TRIP, DIVE_MENU, /^As dived/],
  'log import': [/^Correct the clock$/, /^Open a dive log$/, /^Choose a file$/],
  'going up': [/^After diving$/, TRIP, /^Earliest time to fly/],
  'hand-over': [/^In this file$/, /^Backup and/, /^Open a file$/],
  export: [/^Export file$/, /^Export all dives$/],
  diver: [/^Dives a rebreather$/, /^Divers$/, /^Add diver$/],
};
