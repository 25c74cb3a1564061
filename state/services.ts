import {createContext, useContext, useEffect, useState} from 'react';
import {openCache, type ResultCache} from '../services/cache-service';
import type {Device} from '../services/device';
import {type DraftStore, openDrafts} from '../services/draft-service';
import {newQueue} from '../services/storage/queue';
import {
  type Collection,
  openStorage,
  ReadFailure,
  type Storage,
} from '../services/storage-service';

/** The device, and what has been opened on it. */
export interface Services {
  device: Device;
  storage: Storage;
  cache: ResultCache;
  drafts: DraftStore;
  inTurn: ReturnType<typeof newQueue>;
}

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('StateProvider is missing');
  }
  return services;
};

const openServices = async (device: Device, givenUp: Collection[]) => {
  const [storage, cache, drafts] = await Promise.all([
    openStorage(device.files, givenUp),
    openCache(device.files),
    openDrafts(device.files),
  ]);
  return {device, storage, cache, drafts, inTurn: newQueue()};
};

export interface OpeningFailure {
  /** What the user may set aside: nothing, until trying again has failed too. */
  unreadable: Collection[];
  retry(givenUp: Collection[]): void;
}

/** Opens the stored data. Both are undefined until that has worked or failed. */
export const useOpening = (device: Device) => {
  const [retried, setRetried] = useState<{givenUp: Collection[]}>();
  const [outcome, setOutcome] = useState<{
    services?: Services;
    failure?: OpeningFailure;
  }>({});

  useEffect(() => {
    openServices(device, retried?.givenUp ?? []).then(
      services => setOutcome({services}),
      error =>
        setOutcome({
          failure: {
            unreadable:
              retried && error instanceof ReadFailure ? error.collections : [],
            // Only once: two openings side by side would undo each other's repairs.
            retry: givenUp =>
              setRetried(last => (last === retried ? {givenUp} : last)),
          },
        }),
    );
  }, [device, retried]);

  return outcome;
};
