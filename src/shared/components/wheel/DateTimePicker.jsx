import { memo } from 'react';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { convertJalaliFieldsToDateTime, getJalaliFields } from '../../lib/localDateTime.js';
import { DateWheels } from './DateWheels.jsx';
import { TimeWheels } from './TimeWheels.jsx';
import { WheelFrame } from './WheelFrame.jsx';

/** Edits a local date-time on Jalali wheels. With `isTimeOnly`, its date stays as it is. */
export const DateTimePicker = memo(function DateTimePicker({ value, isTimeOnly, onChange }) {
  const isLargeText = useIsLargeText();
  const fields = getJalaliFields(value);
  const changeFields = (nextFields) => onChange(convertJalaliFieldsToDateTime(nextFields));
  const dateWheels = !isTimeOnly && <DateWheels value={fields} onChange={changeFields} />;
  const timeWheels = <TimeWheels value={fields} onChange={changeFields} />;

  if (isLargeText && dateWheels) {
    return (
      <>
        <WheelFrame>{dateWheels}</WheelFrame>
        <WheelFrame>{timeWheels}</WheelFrame>
      </>
    );
  }
  return (
    <WheelFrame>
      {dateWheels}
      {timeWheels}
    </WheelFrame>
  );
});
