import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../shared/components/Typography.jsx';
import { formatDay, formatTime } from '../../../shared/i18n/formatters.js';
import { listHolidayIds } from '../../../shared/lib/holidays.js';
import { getDayNumber } from '../../../shared/lib/localDateTime.js';

/** One line for each local date-time in `occurrences`, with official holidays marked. */
export function OccurrenceList({ occurrences }) {
  const { t } = useTranslation();
  return occurrences.map((occurrence) => {
    const dayNumber = getDayNumber(occurrence);
    const isHoliday = listHolidayIds(dayNumber).length > 0;
    return (
      <View
        key={occurrence}
        accessible
        role="listitem"
        className="flex-row items-center gap-2.5 py-1"
      >
        <View
          className={clsx('h-1.5 w-1.5 rounded-full', isHoliday ? 'bg-primary' : 'bg-secondary')}
        />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Typography variant="label">{formatDay(dayNumber, t)}</Typography>
          {isHoliday && (
            <Typography variant="caption" weight="medium" color="primary">
              {t('recurrence.holiday')}
            </Typography>
          )}
        </View>
        <Typography variant="label" color="foreground-muted">
          {formatTime(occurrence, t)}
        </Typography>
      </View>
    );
  });
}
