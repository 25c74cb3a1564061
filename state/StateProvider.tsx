import type {PropsWithChildren} from 'react';
import {RecoilRoot} from 'recoil';
import {applyChanges} from './atoms';
import {BackgroundWrites} from './BackgroundWrites';
import {editsState} from './draft';
import {type Services, ServicesContext} from './services';

export const StateProvider = ({
  services,
  children,
}: PropsWithChildren<{services: Services}>) => (
  <ServicesContext value={services}>
    <RecoilRoot
      initializeState={({set}) => {
        applyChanges(set, services.storage.library);
        set(editsState, services.drafts.left);
      }}>
      <BackgroundWrites />
      {children}
    </RecoilRoot>
  </ServicesContext>
);
