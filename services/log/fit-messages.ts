// The library's raw reader needs no Buffer or TextDecoder, which Hermes lacks, and
// leaves its 440 kB profile out of the app. The numbers here are that profile's.
import {
  type FitRawMessage,
  readFitMessages,
  readFitUnsignedField,
} from 'fit-file-parser/raw';
import {FileError} from './problems';

/** Only these are decoded, so a position, serial number or heart rate never is. */
const MESSAGES = {
  session: [18, {startTime: 2, sport: 5, subSport: 6}],
  record: [20, {pressurePa: 91, depthMm: 92, ppO2Centibar: 129}],
  event: [21, {event: 0, shortData: 2, data: 3}],
  activity: [34, {localTime: 5}],
  diveSettings: [258, {lowCentibar: 23, highCentibar: 26}],
  diveGas: [259, {hePct: 0, o2Pct: 1, status: 2, mode: 3, index: 254}],
} as const;

type Name = keyof typeof MESSAGES;

/** Times are seconds from the end of 1989. */
export type FitMessage<N extends Name> = Partial<
  Record<keyof (typeof MESSAGES)[N][1] | 'time', number>
>;

export type FitMessages = {[N in Name]: FitMessage<N>[]};

const valueOf = ({fields, littleEndian}: FitRawMessage, number: number) => {
  const field = fields.find(each => each.fieldNumber === number);
  const size = field?.size;
  return field && (size === 1 || size === 2 || size === 4)
    ? readFitUnsignedField(field, field.baseType, size, littleEndian)
    : undefined;
};

const decode = <N extends Name>(all: FitRawMessage[], name: N) => {
  const [number, fields] = MESSAGES[name];
  const wanted = Object.entries(fields);
  return all
    .filter(message => message.globalMessageNumber === number)
    .map(message => {
      const values: Record<string, number | undefined> = {
        time: message.timestamp,
      };
      wanted.forEach(([key, field]) => (values[key] = valueOf(message, field)));
      return values as FitMessage<N>;
    });
};

export const isFit = (bytes: Uint8Array): boolean =>
  String.fromCharCode(...bytes.subarray(8, 12)) === '.FIT';

export const fitMessages = (bytes: Uint8Array): FitMessages => {
  try {
    const {messages} = readFitMessages(bytes, {
      messageNumbers: Object.values(MESSAGES).map(([number]) => number),
    });
    return {
      session: decode(messages, 'session'),
      record: decode(messages, 'record'),
      event: decode(messages, 'event'),
      activity: decode(messages, 'activity'),
      diveSettings: decode(messages, 'diveSettings'),
      diveGas: decode(messages, 'diveGas'),
    };
  } catch {
    throw new FileError('damaged');
  }
};
