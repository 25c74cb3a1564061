import {serveBuild} from '../../dev/drive/serve';

export default async () => {
  const {url, close} = await serveBuild();
  process.env.SHOTLINE_URL = url;
  return close;
};
