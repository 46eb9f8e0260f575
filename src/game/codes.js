export const CODE_LENGTH = 6;

// Arabic-Indic, extended Arabic-Indic and Devanagari digits, which those keyboards produce.
const NATIVE_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९';

function convertToAscii(text) {
  return Array.from(text.normalize('NFKC'), (character) => {
    const digitIndex = NATIVE_DIGITS.indexOf(character);
    return digitIndex === -1 ? character : digitIndex % 10;
  }).join('');
}

/** Returns the first six digits of typed or pasted `text`. */
export function parseEmailCode(text) {
  return convertToAscii(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function createInvitationLink(code) {
  return `aroha://join/${code}`;
}

/** Returns the session code of the invitation link in `text`, if there is one. */
export function parseInvitationCode(text) {
  return text.match(/\/join\/([a-z\d]{6})\b/i)?.[1].toUpperCase();
}

/** Returns the code in a pasted invitation, or else the first six letters and digits of `text`. */
export function parseSessionCode(text) {
  const characters = convertToAscii(text)
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '');
  return parseInvitationCode(text) ?? characters.slice(0, CODE_LENGTH);
}
