import { convertToLatinDigits } from '../../../shared/lib/digits.js';
import { removeInvisibleCharacters } from '../../../shared/lib/text.js';

/** Keeps what a dialer uses: digits, `+`, `*`, `#`, and the pause and wait marks `,` and `;`. */
export function normalizePhoneNumber(phone) {
  return convertToLatinDigits(phone).replace(/[^\d+*#,;]/g, '');
}

export function buildCallUrl(phone) {
  return `tel:${normalizePhoneNumber(phone).replaceAll('#', '%23')}`;
}

/** Encodes the address, so that a `?` or `&` in it cannot add headers. */
export function buildEmailUrl(address) {
  return `mailto:${removeInvisibleCharacters(address).split('@').map(encodeURIComponent).join('@')}`;
}
