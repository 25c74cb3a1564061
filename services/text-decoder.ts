import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/windows-1252';
import {TextDecoder} from '@kayahr/text-encoding/no-encodings';

// Hermes has none. fontkit asks for ASCII as it loads, and for UTF-16 to read a font's name.
if (!('TextDecoder' in globalThis)) {
  Object.assign(globalThis, {TextDecoder});
}
