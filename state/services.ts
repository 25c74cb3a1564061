import {createContext, useContext, useEffect, useState} from 'react';
import {openCache, type ResultCache} from '../services/cache-service';
import type {Device} from '../services/device';
import {type DraftStore, openDraft} from '../services/draft-service';
import {newQueue} from '../services/storage/queue';
import {openStorage, type Storage} from '../services/storage-service';

/** The device, and what has been opened on it. */
export interface Services {
  device: Device;
  storage: Storage;
  cache: ResultCache;
  draft: DraftStore;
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

/** Opens the stored data. `services` is null until that is done. */
export const useOpening = (device: Device) => {
  const [services, setServices] = useState<Services | null>(null);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (!failed) {
      Promise.all([
        openStorage(device.files),
        openCache(device.files),
        openDraft(device.files),
      ]).then(
        ([storage, cache, draft]) =>
          setServices({device, storage, cache, draft, inTurn: newQueue()}),
        () => setFailed(true),
      );
    }
  }, [device, failed]);

  return {services, failed, retry: () => setFailed(false)};
};
