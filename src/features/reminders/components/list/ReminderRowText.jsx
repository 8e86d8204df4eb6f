import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLabel } from '../../../../shared/components/IconLabel.jsx';
import { Typography } from '../../../../shared/components/Typography.jsx';
import { formatDay, formatTime } from '../../../../shared/i18n/formatters.js';
import { getDayNumber } from '../../../../shared/lib/localDateTime.js';
import { isolateUserText } from '../../../../shared/lib/text.js';
import { getDisplayedOccurrence } from '../../lib/nextAlert.js';
import { describeRepeatProgress } from '../../lib/reminderLabels.js';
import { SnoozeLabel } from '../SnoozeLabel.jsx';

export function ReminderRowText({ reminder, snoozeTime }) {
  const { t } = useTranslation();
  const { title, enabled, repeat } = reminder;
  const occurrence = getDisplayedOccurrence(reminder);
  return (
    <>
      <Typography
        weight="medium"
        color={enabled || snoozeTime ? 'foreground' : 'foreground-muted'}
        numberOfLines={2}
      >
        {isolateUserText(title)}
      </Typography>
      <View className="flex-row flex-wrap gap-x-2">
        <Typography variant="label" weight="bold" color={enabled ? 'primary' : 'foreground-muted'}>
          {formatTime(occurrence, t)}
        </Typography>
        <Typography variant="label" color="foreground-muted">
          {formatDay(getDayNumber(occurrence), t)}
        </Typography>
      </View>
      {repeat && (
        <IconLabel icon={Repeat}>{describeRepeatProgress(reminder, occurrence, t)}</IconLabel>
      )}
      {snoozeTime && <SnoozeLabel snoozeTime={snoozeTime} />}
    </>
  );
}
