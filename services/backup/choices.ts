export const TRIP_CHOICES = ['update', 'keepBoth', 'keepMine'] as const;
export type TripChoice = (typeof TRIP_CHOICES)[number];

/** The user's answers about a file, by its own ids. What they leave open takes its default. */
export interface Choices {
  /** The diver of this phone who a diver is, or null for someone new. */
  sameAs: ReadonlyMap<string, string | null>;
  trips: ReadonlyMap<string, TripChoice>;
  /** Whether to take an offer, by its key. */
  offers: ReadonlyMap<string, boolean>;
}

export const NO_CHOICES: Choices = {
  sameAs: new Map(),
  trips: new Map(),
  offers: new Map(),
};

/** Something that the file has otherwise than this phone. */
export interface Offer {
  key: string;
  isTaken: boolean;
}

export const offerOf = (
  {offers}: Choices,
  key: string,
  byDefault = false,
): Offer => ({key, isTaken: offers.get(key) ?? byDefault});
