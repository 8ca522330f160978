// Each script's decimal digits are consecutive. These are the zeros of Arabic, Persian, N'Ko, the
// Indic scripts, Thai, Lao, Tibetan, Myanmar, Khmer, Mongolian, Ol Chiki, Meitei, Chakma and Adlam.
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66,
  0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x17e0, 0x1810, 0x1c50, 0xabf0, 0x11136, 0x1e950,
];
const ASCII_BY_SYMBOL = {
  '\u066a': '%',
  '\u066b': '.',
  '\u066c': ',',
  '\u061c': '',
  '\u200e': '',
  '\u200f': '',
};

/** Converts other scripts' digits and number symbols to ASCII, and removes direction marks. */
export function convertToLatinDigits(text) {
  return text.replace(/[^ -~]/gu, (character) => {
    const offsets = ZERO_CODE_POINTS.map(
      (zeroCodePoint) => character.codePointAt(0) - zeroCodePoint,
    );
    return (
      offsets.find((offset) => offset >= 0 && offset <= 9) ??
      ASCII_BY_SYMBOL[character] ??
      character
    );
  });
}
