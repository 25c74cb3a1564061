import {type Dive, diveSchema} from '../../models/dive';

export type SheetName = 'name' | 'levels' | 'options';

/** Where the first entry that keeps a dive from being planned is to be corrected. */
export interface Fault {
  part: SheetName | 'main' | 'gases' | 'team' | 'offTeam';
  /** Whose kit it is in. */
  diverId?: string;
}

const KIT_PARTS: Record<PropertyKey, Fault['part']> = {
  gfLow: 'main',
  gfHigh: 'main',
  gases: 'gases',
  rebreather: 'gases',
};

export const faultOf = (dive: Dive): Fault => {
  const [key, index, field] =
    diveSchema.safeParse(dive).error?.issues[0].path ?? [];
  switch (key) {
    case 'name':
    case 'notes':
      return {part: 'name'};
    case 'levels':
      return {part: Number(index) === 0 ? 'main' : 'levels'};
    case 'options':
    case 'decoAscentRate':
      return {part: 'options'};
    case 'team':
      return field
        ? {
            part: KIT_PARTS[field] ?? 'options',
            diverId: dive.team[Number(index)].diverId,
          }
        : {part: 'team'};
    case 'offTeam':
      return {part: 'offTeam', diverId: dive.offTeam[Number(index)].diverId};
    default:
      return {part: 'main'};
  }
};

export const isSheet = (part: Fault['part']): part is SheetName =>
  part === 'name' || part === 'levels' || part === 'options';
