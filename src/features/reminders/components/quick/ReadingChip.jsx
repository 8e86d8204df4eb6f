import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../shared/components/Chip.jsx';
import { ChipRow } from '../../../../shared/components/ChipRow.jsx';
import { useNow } from '../../../../shared/hooks/useNow.js';
import { formatNearbyDay, formatTime } from '../../../../shared/i18n/formatters.js';
import { getDayNumber } from '../../../../shared/lib/localDateTime.js';
import { findNextOccurrence } from '../../../recurrence/lib/occurrences.js';
import { describeSchedule } from '../../../recurrence/lib/scheduleSummary.js';

/** States the schedule that was read from the typed text. */
export function ReadingChip({ schedule, onDismiss }) {
  const { t } = useTranslation();
  const now = useNow().localDateTime;
  const firstOccurrence = findNextOccurrence(schedule, now) ?? schedule.startAt;
  const dateTime = t('dates.dateTime', {
    date: formatNearbyDay(getDayNumber(firstOccurrence), getDayNumber(now), t),
    time: formatTime(firstOccurrence, t),
  });
  const reading = schedule.repeat
    ? t('reminders.quick.repeatReading', { summary: describeSchedule(schedule, t), dateTime })
    : dateTime;

  return (
    <ChipRow>
      <Chip
        variant="primarySoft"
        icon={Sparkles}
        trailingIcon={X}
        text={reading}
        label={t('reminders.quick.dismissReading', { reading })}
        onPress={onDismiss}
      />
    </ChipRow>
  );
}
