export type NumberFault =
  'blank' | 'negative' | 'fraction' | 'digits' | 'range';

// The zeros of the Arabic-Indic, Persian, Devanagari, Bengali and full-width digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];
const DIRECTION_MARKS = /[\u200E\u200F\u061C\u202A-\u202E\u2066-\u2069]/g;
const GROUPED = /^[1-9]\d{0,2}([,.\s'’٬،])\d{3}(\1\d{3})*$/;

export const plainDigits = (text: string): string =>
  text.replace(/[^ -~]/g, character => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find(each => code >= each && code <= each + 9);
    return zero === undefined ? character : String(code - zero);
  });

/** A whole number as people type it: 2191, " 2,191 ", 2.191 or ٢١٩١. */
export function readWholeNumber(
  typed: string,
  least: number,
  most: number,
): {value: number} | {fault: NumberFault} {
  const text = plainDigits(typed).replace(DIRECTION_MARKS, '').trim();
  if (text === '') {
    return {fault: 'blank'};
  }
  const negative = /^[-−–]\s*\d/.test(text);
  if (negative && least >= 0) {
    return {fault: 'negative'};
  }
  const unsigned = text.replace(/^[-−–+]\s*/, '');
  if (/^\d+$/.test(unsigned) || GROUPED.test(unsigned)) {
    const size = Number(unsigned.replace(/\D/g, ''));
    const value = negative ? 0 - size : size;
    return value >= least && value <= most ? {value} : {fault: 'range'};
  }
  return {fault: /^\d*[.,٫]\d+$/.test(unsigned) ? 'fraction' : 'digits'};
}
