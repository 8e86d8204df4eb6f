import { useTranslation } from 'react-i18next';
import { ChipRadioGroup } from '../../../shared/components/ChipRadioGroup.jsx';
import { getJalaliFields } from '../../../shared/lib/localDateTime.js';

export function MonthDayOptions({ startAt, repeat, onChange }) {
  const { t } = useTranslation();
  const startDay = getJalaliFields(startAt).day;
  const { monthDay = startDay, ...startDayRule } = repeat;
  return (
    <ChipRadioGroup
      options={[startDay, 'last']}
      value={monthDay}
      getLabel={(day) => t('recurrence.dayOfMonth', { day: t(`recurrence.monthDays.${day}`) })}
      onChange={(day) => onChange(day === 'last' ? { ...repeat, monthDay: day } : startDayRule)}
    />
  );
}
