import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../i18n/formatters.js';
import {
  clampJalaliDay,
  getJalaliMonthLength,
  MAX_INPUT_YEAR,
  MIN_INPUT_YEAR,
  MONTHS_PER_YEAR,
} from '../../lib/jalali.js';
import { Wheel } from './Wheel.jsx';

/** Edits the Jalali `year`, `month` and `day` of `value`, inside a WheelFrame. */
export function DateWheels({ value, onChange }) {
  const { t } = useTranslation();
  const changeFields = (fields) => onChange(clampJalaliDay({ ...value, ...fields }));
  return (
    <>
      <Wheel
        label={t('dates.fields.day')}
        min={1}
        max={getJalaliMonthLength(value.year, value.month)}
        value={value.day}
        formatValue={(day) => formatNumber(day, t)}
        onChange={(day) => changeFields({ day })}
        className="flex-[6]"
      />
      <Wheel
        label={t('dates.fields.month')}
        min={1}
        max={MONTHS_PER_YEAR}
        value={value.month}
        formatValue={(month) => t(`dates.months.${month}`)}
        onChange={(month) => changeFields({ month })}
        className="flex-[10]"
      />
      <Wheel
        label={t('dates.fields.year')}
        min={MIN_INPUT_YEAR}
        max={MAX_INPUT_YEAR}
        value={value.year}
        formatValue={(year) => formatNumber(year, t)}
        onChange={(year) => changeFields({ year })}
        className="flex-[7]"
      />
    </>
  );
}
