import type {Device, PickedFile} from '../../services/device';

const asPicked = (file: File): PickedFile => ({
  name: file.name,
  sizeBytes: file.size,
  read: () => file.text(),
  readBytes: async count =>
    new Uint8Array(await file.slice(0, count).arrayBuffer()),
});

export const pickFile: Device['pickFile'] = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? asPicked(file) : null);
    };
    input.click();
  });

/** Dropping a file on the page stands in for tapping it in another app. */
export const onFileOpened: Device['onFileOpened'] = listener => {
  const listening = new AbortController();
  const {signal} = listening;
  addEventListener('dragover', event => event.preventDefault(), {signal});
  addEventListener(
    'drop',
    event => {
      const file = event.dataTransfer?.files[0];
      if (file) {
        event.preventDefault();
        listener(asPicked(file));
      }
    },
    {signal},
  );
  return () => listening.abort();
};
