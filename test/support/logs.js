import {FitBaseType, FitEncoder} from 'fit-file-parser/encoder';

export const mixXml = (id, o2, he = 0, name = id) =>
  `<mix id="${id}"><name>${name}</name><o2>${o2}</o2><he>${he}</he></mix>`;

export const switchTo = id => `<switchmix ref="${id}"/>`;
export const modeXml = type => `<divemode type="${type}"/>`;
export const tankXml = id => `<tankdata><link ref="${id}"/></tankdata>`;

/** Waypoints are `[minutes, metres, more XML]`. */
export const diveXml = (datetime, waypoints, {before = '', tanks = ''} = {}) =>
  `<dive><informationbeforedive><datetime>${datetime}</datetime>${before}</informationbeforedive>${tanks}<samples>\n` +
  waypoints
    .map(
      ([minutes, depthM, more = '']) =>
        `<waypoint><depth>${depthM}</depth><divetime>${
          minutes * 60
        }</divetime>${more}</waypoint>\n`,
    )
    .join('') +
  '</samples></dive>\n';

export const uddfOf = (dives, mixes = [mixXml('ean32', 0.32)]) =>
  '<?xml version="1.0" encoding="utf-8"?>\n<uddf xmlns="http://www.streit.cc/uddf/3.2/" version="3.2.3">\n' +
  '<diver><owner><equipment><divecomputer><serialnumber>SN-4711</serialnumber></divecomputer></equipment></owner></diver>\n' +
  '<divesite><site><geography><latitude>27.1234</latitude></geography></site></divesite>\n' +
  `<gasdefinitions>${mixes.join('')}</gasdefinitions>\n` +
  `<profiledata><repetitiongroup>${dives.join(
    '',
  )}</repetitiongroup></profiledata></uddf>\n`;

/** Down in two minutes, and up in six by way of 5 m. */
export const square = (depthM, minutes, first = switchTo('ean32')) => [
  [0, 0, first],
  [2, depthM],
  [minutes - 6, depthM],
  [minutes - 4, 5],
  [minutes - 1, 5],
  [minutes, 0],
];

export const FIT_START = FitEncoder.toFitTimestamp(
  new Date('2027-06-12T07:00:00Z'),
);

const WIDE_FIELDS = {18: [2], 20: [91, 92], 21: [3], 34: [5]};

/** Messages are `[number, {field number: value}]`, as the FIT profile numbers them. */
export const fitOf = messages =>
  messages
    .reduce(
      (encoder, [message, fields]) =>
        encoder.writeMessage(
          message,
          Object.entries(fields).map(([key, value]) => {
            const number = Number(key);
            return number === 253 || WIDE_FIELDS[message]?.includes(number)
              ? {number, value, size: 4, baseType: FitBaseType.Uint32}
              : {number, value, size: 1, baseType: FitBaseType.Uint8};
          }),
        ),
      new FitEncoder(),
    )
    .close();

const at = minutes => FIT_START + minutes * 60;

export const fit = {
  gas: (index, o2Pct, hePct = 0, isDiluent = false) => [
    259,
    {254: index, 0: hePct, 1: o2Pct, 2: 1, 3: Number(isDiluent)},
  ],
  setpoints: (low, high) => [258, {23: low * 100, 26: high * 100}],
  samples: waypoints =>
    waypoints.map(([minutes, depthM]) => [
      20,
      {253: at(minutes), 3: 88, 92: depthM * 1000},
    ]),
  gasSwitch: (minutes, index) => [21, {253: at(minutes), 0: 57, 3: index}],
  alert: (minutes, code) => [21, {253: at(minutes), 0: 56, 3: code}],
  session: (minutes, subSport = 53, sport = 53) => [
    18,
    {2: at(minutes), 5: sport, 6: subSport},
  ],
  zone: hours => [34, {253: at(0), 5: at(hours * 60)}],
};
