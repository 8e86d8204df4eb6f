import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../shared/components/Typography.jsx';
import { useNow } from '../../../shared/hooks/useNow.js';
import { FRIDAY } from '../../../shared/lib/dayNumber.js';
import { getDayNumber } from '../../../shared/lib/localDateTime.js';
import { WEEKDAYS } from '../../recurrence/lib/scheduleSchema.js';
import { useReminders } from '../../reminders/hooks/useReminders.js';
import { countMonthMarkers } from '../lib/agenda.js';
import { buildMonthWeeks } from '../lib/monthLayout.js';
import { DayCell } from './DayCell.jsx';

export function MonthGrid({ year, month, selectedDayNumber, onSelectDay }) {
  const { t } = useTranslation();
  const now = useNow().localDateTime;
  const reminders = useReminders();
  const todayNumber = getDayNumber(now);
  const markerCounts = useMemo(
    () => countMonthMarkers(reminders, { year, month }, now),
    [reminders, year, month, now],
  );

  return (
    <View>
      <View aria-hidden className="flex-row pb-2">
        {WEEKDAYS.map((weekday) => (
          <Typography
            key={weekday}
            variant="caption"
            color={weekday === FRIDAY ? 'primary' : 'foreground-muted'}
            isCentered
            className="flex-1"
          >
            {t(`dates.weekdayInitials.${weekday}`)}
          </Typography>
        ))}
      </View>
      {buildMonthWeeks({ year, month }).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((dayNumber, weekday) =>
            dayNumber === null ? (
              <View key={weekday} className="flex-1 border border-transparent" />
            ) : (
              <DayCell
                key={weekday}
                dayNumber={dayNumber}
                markerCount={markerCounts.get(dayNumber) ?? 0}
                isToday={dayNumber === todayNumber}
                isSelected={dayNumber === selectedDayNumber}
                onSelect={onSelectDay}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
