import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { IconLabel } from '../../../../shared/components/IconLabel.jsx';
import { PressableRow } from '../../../../shared/components/PressableRow.jsx';
import { DateTimePicker } from '../../../../shared/components/wheel/DateTimePicker.jsx';
import { formatDateTime, formatTime } from '../../../../shared/i18n/formatters.js';
import { describeRepeat } from '../../../recurrence/lib/scheduleSummary.js';
import { ReadingChip } from './ReadingChip.jsx';
import { TimePresets } from './TimePresets.jsx';

/** The wheel and its presets, or one row that opens them while the keyboard is up. */
export function QuickTimeSection({
  schedule,
  isParsed,
  isTimeOnly,
  wheelValue,
  onChangeWheelValue,
  onDismissReading,
}) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const summary = isTimeOnly
    ? t('dates.dateTime', { date: describeRepeat(schedule, t), time: formatTime(wheelValue, t) })
    : formatDateTime(wheelValue, t);
  const readingChip = isParsed && <ReadingChip schedule={schedule} onDismiss={onDismissReading} />;

  if (isKeyboardVisible) {
    return (
      <>
        {readingChip}
        <PressableRow
          icon={CalendarClock}
          title={summary}
          trailingIcon={ChevronDown}
          aria-expanded={false}
          onPress={() => Keyboard.dismiss()}
        />
      </>
    );
  }
  return (
    <>
      {readingChip || (
        <IconLabel icon={CalendarClock} variant="label" className="min-h-target px-1">
          {summary}
        </IconLabel>
      )}
      <DateTimePicker value={wheelValue} isTimeOnly={isTimeOnly} onChange={onChangeWheelValue} />
      {!isTimeOnly && <TimePresets value={wheelValue} onChange={onChangeWheelValue} />}
    </>
  );
}
