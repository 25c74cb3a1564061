import {z} from 'zod';
import {idField} from './fields';

/** The collections that hold what the user entered. */
export const USER_COLLECTIONS = [
  'trips',
  'dives',
  'divers',
  'gases',
  'settings',
  'quickPlan',
] as const;

/** What the user is told about their data, until they acknowledge it or it is cured. */
export const noticeSchema = z.discriminatedUnion('kind', [
  z.object({
    id: idField,
    kind: z.enum(['unreadable', 'partlyRead', 'missing']),
    collection: z.enum(USER_COLLECTIONS),
    /** The name under which the file is kept as it was found. */
    keptAs: z.string().nullable(),
  }),
  z.object({id: idField, kind: z.literal('lostSave')}),
  z.object({
    id: idField,
    kind: z.literal('rulesChanged'),
    /** The dives that were made under the earlier rules. */
    diveIds: z.array(idField),
  }),
]);

export type Notice = z.infer<typeof noticeSchema>;
export type Loss = Extract<Notice, {collection: string}>;
export type RulesChanged = Extract<Notice, {kind: 'rulesChanged'}>;
export type UserCollection = Loss['collection'];

export const isLoss = (notice: Notice): notice is Loss =>
  'collection' in notice;

export const lostCollections = (notices: Notice[]): Set<UserCollection> =>
  new Set(notices.filter(isLoss).map(notice => notice.collection));

/** Adds these dives to the one notice about changed rules. */
export const withRulesChanged = (
  notices: Notice[],
  diveIds: string[],
): Notice[] => {
  const told = notices.find(notice => notice.kind === 'rulesChanged');
  return [
    ...notices.filter(notice => notice !== told),
    {
      id: 'rules-changed',
      kind: 'rulesChanged',
      diveIds: [...new Set([...(told?.diveIds ?? []), ...diveIds])],
    },
  ];
};
