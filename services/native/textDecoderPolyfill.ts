import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/windows-1252';
import {TextDecoder} from '@kayahr/text-encoding/no-encodings';

// Expo's TextDecoder accepts only UTF-8. fontkit creates an ASCII decoder when it is
// imported, and reads font names as UTF-16, so this module must run between the two.
Object.assign(globalThis, {TextDecoder});
