import {createRoot} from 'react-dom/client';
import App from '../App';
import {browserDevice} from './browser';
import {letTouchesStopScrolling} from './stop-scrolling';

/** `?sample` has a store of its own, so it never touches the user's data. */
const isSample = new URLSearchParams(location.search).has('sample');
const device = browserDevice(isSample ? 'shotline-sample' : 'shotline');

if (isSample) {
  const {storeSampleOnce} = await import('./sample');
  await storeSampleOnce(device.files);
}

letTouchesStopScrolling();
createRoot(document.getElementById('root')!).render(<App device={device} />);
