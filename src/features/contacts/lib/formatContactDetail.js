import { formatNumber } from '../../../shared/i18n/formatters.js';
import { convertToLatinDigits } from '../../../shared/lib/digits.js';
import { isolateLeftToRight } from '../../../shared/lib/text.js';

export function formatPhoneNumber(phone, t) {
  return isolateLeftToRight(formatNumber(convertToLatinDigits(phone), t));
}

/** Returns the first number or address of `contact`, which tells two equal names apart. */
export function formatContactDetail({ phones, emails }, t) {
  if (phones.length > 0) return formatPhoneNumber(phones[0], t);
  return emails.length > 0 ? isolateLeftToRight(emails[0]) : t('contacts.noDetails');
}
