import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton.jsx';
import { IconLabel } from '../../../shared/components/IconLabel.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { formatDay } from '../../../shared/i18n/formatters.js';
import { hasLunarHolidayData } from '../../../shared/lib/holidays.js';
import { convertDayNumberToJalali } from '../../../shared/lib/jalali.js';
import { findDayInAdjacentMonth } from '../lib/monthLayout.js';
import { MonthGrid } from './MonthGrid.jsx';
import { MonthSwipeArea } from './MonthSwipeArea.jsx';

/** The month that holds `selectedDayNumber`, with its title and arrows. */
export function MonthPanel({ selectedDayNumber, todayNumber, onSelectDay }) {
  const { t } = useTranslation();
  const { year, month } = convertDayNumberToJalali(selectedDayNumber);

  function stepMonth(monthCount) {
    onSelectDay(
      findDayInAdjacentMonth({ year, month }, monthCount, todayNumber) ?? selectedDayNumber,
    );
  }

  return (
    <>
      <View className="flex-row items-center pb-2">
        <Typography role="heading" variant="title" weight="bold" className="flex-1">
          {formatDay(selectedDayNumber, t, 'monthYear')}
        </Typography>
        <IconButton
          icon={ChevronRight}
          label={t('calendar.previousMonth')}
          onPress={() => stepMonth(-1)}
        />
        <IconButton
          icon={ChevronLeft}
          label={t('calendar.nextMonth')}
          onPress={() => stepMonth(1)}
        />
      </View>
      <MonthSwipeArea onStepMonth={stepMonth}>
        <MonthGrid
          year={year}
          month={month}
          selectedDayNumber={selectedDayNumber}
          onSelectDay={onSelectDay}
        />
      </MonthSwipeArea>
      {!hasLunarHolidayData(year) && (
        <IconLabel icon={Info} className="pt-2">
          {t('calendar.lunarHolidaysUnknown')}
        </IconLabel>
      )}
    </>
  );
}
