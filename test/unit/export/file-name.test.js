import {fileName} from '../../../services/export/file-name';

test.each([
  ['Lakes & Peaks 本栖湖 🐙', 'Lakes-Peaks-本栖湖-🐙.png'],
  ['Großer Müggelsee', 'Großer-Müggelsee.png'],
  ['../../etc/hosts', 'etc-hosts.png'],
  ['.hidden.', 'hidden.png'],
  ['a#b?c%20d', 'a-b-c-20d.png'],
  ['C:\\a*b"c<d>e|f', 'C-a-b-c-d-e-f.png'],
  ['one\r\ntwo\0\x1b\x9f', 'one-two.png'],
  ['gnp\u202e.exe', 'gnp-exe.png'],
  ['half\ud83d', 'half.png'],
  ['..', 'Shotline.png'],
  [' \u3000', 'Shotline.png'],
  ['', 'Shotline.png'],
])('%j becomes %s', (title, name) => {
  expect(fileName(title, 'png')).toBe(name);
});

test.each(['a', '湖', 'が', '한', '🐙'])(
  'a long title of %s is cut between characters, to fit even when decomposed',
  character => {
    const name = fileName(character.repeat(300), 'uddf');
    expect(name).toMatch(new RegExp(`^(${character}){20,}\\.uddf$`));
    expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThanOrEqual(255);
  },
);
