import { formatList } from '../../../shared/i18n/formatters.js';
import { listHolidayIds } from '../../../shared/lib/holidays.js';

/** «تعطیل رسمی: نوروز و عید فطر», or null on any other day. */
export function describeHolidays(dayNumber, t) {
  const names = listHolidayIds(dayNumber).map((holidayId) => t(`holidays.${holidayId}`));
  return names.length === 0 ? null : t('calendar.holiday', { names: formatList(names, t) });
}
