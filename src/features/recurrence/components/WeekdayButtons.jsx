import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../../shared/components/Touchable.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { WEEKDAYS } from '../lib/scheduleSchema.js';

export function WeekdayButtons({ role, checkedWeekdays, onPress }) {
  const { t } = useTranslation();
  return (
    // The negative margin fits seven full touch targets in 360 points; a narrower screen gets two rows.
    <View className="-mx-3 flex-row flex-wrap justify-center narrow:mx-5">
      {WEEKDAYS.map((weekday) => {
        const isChecked = checkedWeekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role={role}
            label={t(`dates.weekdays.${weekday}`)}
            aria-checked={isChecked}
            onPress={() => onPress(weekday)}
            className="min-w-target p-0.5"
          >
            <View
              className={clsx(
                'min-h-10 justify-center rounded-full',
                isChecked ? 'bg-primary' : 'bg-surface-muted',
              )}
            >
              <Typography
                variant="label"
                weight="medium"
                color={isChecked ? 'on-primary' : 'foreground'}
                isCentered
              >
                {t(`dates.weekdayInitials.${weekday}`)}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
