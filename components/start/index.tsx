import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {DEFAULT_SETTINGS} from '../../models/settings';
import type {Device} from '../../services/device';
import {changeSettings} from '../../state/edits/settings';
import {useCommit, useSettings} from '../../state/library';
import {useHandedInFiles} from '../../state/opened-file';
import {useOpening} from '../../state/services';
import {StateProvider} from '../../state/StateProvider';
import {Screens} from '..';
import {Presentation} from '../generic/Presentation';
import {UnitsChoice} from '../settings/UnitsChoice';
import {ErrorBoundary} from './ErrorBoundary';
import {Interruption} from './Interruption';
import {OpeningFailed} from './OpeningFailed';

/** The user can change the phone's language while the app is in the background. */
const useDeviceTags = (device: Device) => {
  const [tags, setTags] = useState(() => device.languages());
  useEffect(() => {
    const listener = AppState.addEventListener('change', () =>
      setTags(device.languages()),
    );
    return () => listener.remove();
  }, [device]);
  return tags;
};

const Opened = ({deviceTags}: {deviceTags: readonly string[]}) => {
  const settings = useSettings();
  const commit = useCommit();
  useHandedInFiles();
  const [isAcceptedForNow, setAcceptedForNow] = useState(false);
  const [units, setUnits] = useState(settings.units);
  // A full disk must not keep a diver from their plans: the notice only returns.
  const accept = () =>
    commit(changeSettings({noticeAccepted: true, units})).catch(() =>
      setAcceptedForNow(true),
    );
  return (
    <Presentation settings={settings} deviceTags={deviceTags}>
      <ErrorBoundary>
        {settings.noticeAccepted || isAcceptedForNow ? (
          <Screens />
        ) : (
          <Interruption about="safety" onPress={accept}>
            <UnitsChoice value={units} onChange={setUnits} />
          </Interruption>
        )}
      </ErrorBoundary>
    </Presentation>
  );
};

/** Opens the stored data, shows the safety notice once, and then the screens. */
export const Start = ({device}: {device: Device}) => {
  const {services, failure} = useOpening(device);
  const deviceTags = useDeviceTags(device);
  if (failure) {
    return (
      <Presentation settings={DEFAULT_SETTINGS} deviceTags={deviceTags}>
        <OpeningFailed {...failure} />
      </Presentation>
    );
  }
  return (
    services && (
      <StateProvider services={services}>
        <Opened deviceTags={deviceTags} />
      </StateProvider>
    )
  );
};
