import type {PropsWithChildren} from 'react';
import {RecoilRoot} from 'recoil';
import {applyChanges} from './atoms';
import {CacheFlush} from './cache-flush';
import {DraftKeeper} from './DraftKeeper';
import {type Services, ServicesContext} from './services';

export const StateProvider = ({
  services,
  children,
}: PropsWithChildren<{services: Services}>) => (
  <ServicesContext value={services}>
    <RecoilRoot
      initializeState={({set}) => applyChanges(set, services.storage.library)}>
      <CacheFlush />
      <DraftKeeper />
      {children}
    </RecoilRoot>
  </ServicesContext>
);
