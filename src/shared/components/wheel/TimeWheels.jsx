import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../i18n/formatters.js';
import { padTwoDigits } from '../../lib/digits.js';
import { Typography } from '../Typography.jsx';
import { Wheel } from './Wheel.jsx';

/** Edits the `hour` and `minute` of `value`, inside a WheelFrame. */
export function TimeWheels({ value, onChange }) {
  const { t } = useTranslation();

  function renderWheel(field, max) {
    return (
      <Wheel
        label={t(`dates.fields.${field}`)}
        min={0}
        max={max}
        isLooping
        value={value[field]}
        formatValue={(number) => formatNumber(padTwoDigits(number), t)}
        onChange={(number) => onChange({ ...value, [field]: number })}
        className="max-w-20 flex-[6]"
      />
    );
  }

  // The row runs right to left, and a time is written with its hour on the left.
  return (
    <>
      {renderWheel('minute', 59)}
      <Typography aria-hidden weight="bold" color="primary">
        :
      </Typography>
      {renderWheel('hour', 23)}
    </>
  );
}
