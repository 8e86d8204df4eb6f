import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../../shared/components/Touchable.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { formatDay, formatNumber, joinClauses } from '../../../shared/i18n/formatters.js';
import { createRange } from '../../../shared/lib/collections.js';
import { FRIDAY, getWeekday } from '../../../shared/lib/dayNumber.js';
import { convertDayNumberToJalali } from '../../../shared/lib/jalali.js';
import { describeHolidays } from '../lib/describeHolidays.js';

// Larger numbers would touch in a seven-column grid.
const MAX_DAY_FONT_SCALE = 1.5;

export const DayCell = memo(function DayCell({
  dayNumber,
  markerCount,
  isToday,
  isSelected,
  onSelect,
}) {
  const { t } = useTranslation();
  const holidays = describeHolidays(dayNumber, t);
  const dayColor = holidays || getWeekday(dayNumber) === FRIDAY ? 'primary' : 'foreground';
  const label = joinClauses(
    [
      formatDay(dayNumber, t),
      isToday && t('dates.today'),
      holidays,
      markerCount > 0 && t('calendar.hasOccurrences'),
    ],
    t,
  );

  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(dayNumber)}
      className={clsx(
        'min-h-14 flex-1 items-center justify-center rounded-control border',
        isToday ? 'border-primary' : 'border-transparent',
        isSelected ? 'bg-foreground' : 'bg-transparent',
      )}
    >
      <Typography
        weight="medium"
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        color={isSelected ? 'background' : dayColor}
      >
        {formatNumber(convertDayNumberToJalali(dayNumber).day, t)}
      </Typography>
      <View className="h-3 flex-row items-center gap-0.5">
        {createRange(1, markerCount).map((markerNumber) => (
          <View
            key={markerNumber}
            className={clsx(
              'h-1.5 w-1.5 rounded-full',
              isSelected ? 'bg-background' : 'bg-secondary',
            )}
          />
        ))}
      </View>
    </Touchable>
  );
});
