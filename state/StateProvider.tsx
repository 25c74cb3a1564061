import type {PropsWithChildren} from 'react';
import {RecoilRoot} from 'recoil';
import {applyChanges} from './atoms';
import {CacheFlush} from './cache-flush';
import {DraftKeeper} from './DraftKeeper';
import {LastGoodKeeper} from './last-good';
import {resumeEdits} from './open-dive';
import {type Services, ServicesContext} from './services';

export const StateProvider = ({
  services,
  children,
}: PropsWithChildren<{services: Services}>) => (
  <ServicesContext value={services}>
    <RecoilRoot
      initializeState={({set}) => {
        applyChanges(set, services.storage.library);
        if (services.draft.left) {
          resumeEdits(set, services.draft.left);
        }
      }}>
      <CacheFlush />
      <DraftKeeper />
      <LastGoodKeeper />
      {children}
    </RecoilRoot>
  </ServicesContext>
);
