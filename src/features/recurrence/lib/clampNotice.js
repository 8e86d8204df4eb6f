import { getJalaliFields } from '../../../shared/lib/localDateTime.js';

const SHORTEST_MONTH_LENGTH = 29;
const ESFAND = 12;

/** Returns the i18next key that explains a start day missing from some months, or null. */
export function findClampNotice({ startAt, repeat }) {
  const { month, day } = getJalaliFields(startAt);
  if (day <= SHORTEST_MONTH_LENGTH) return null;
  if (repeat.kind === 'monthly' && !repeat.monthDay) return 'recurrence.notices.shortMonth';
  if (repeat.kind === 'yearly' && month === ESFAND) return 'recurrence.notices.commonYear';
  return null;
}
