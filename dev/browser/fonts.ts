import type {Device} from '../../services/device';

const URLS = import.meta.glob<string>('../../assets/fonts/*.otf', {
  query: '?url',
  import: 'default',
  eager: true,
});

export const readFont: Device['readFont'] = async family => {
  const response = await fetch(URLS[`../../assets/fonts/${family}.otf`]);
  return new Uint8Array(await response.arrayBuffer());
};
