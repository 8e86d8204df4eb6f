import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '../../../shared/components/IconLabel.jsx';
import { useNow } from '../../../shared/hooks/useNow.js';
import { formatTime } from '../../../shared/i18n/formatters.js';
import { getDayNumber } from '../../../shared/lib/localDateTime.js';
import { describeRelativeTime } from '../lib/reminderLabels.js';

export function SnoozeLabel({ snoozeTime }) {
  const { t } = useTranslation();
  const now = useNow().localDateTime;
  const isToday = getDayNumber(snoozeTime) === getDayNumber(now);
  const time = isToday ? formatTime(snoozeTime, t) : describeRelativeTime(snoozeTime, now, t);
  return (
    <IconLabel icon={AlarmClock} color="warning">
      {t('reminders.list.snoozedUntil', { time })}
    </IconLabel>
  );
}
