import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../../shared/components/Card.jsx';
import { Chip } from '../../../../shared/components/Chip.jsx';
import { ChipRow } from '../../../../shared/components/ChipRow.jsx';
import { Mascot } from '../../../../shared/components/Mascot.jsx';
import { Typography } from '../../../../shared/components/Typography.jsx';
import { useIsLargeText } from '../../../../shared/hooks/useIsLargeText.js';
import { useNow } from '../../../../shared/hooks/useNow.js';
import { formatDay, formatTime, joinClauses } from '../../../../shared/i18n/formatters.js';
import { getDayNumber } from '../../../../shared/lib/localDateTime.js';
import { describeOccurrenceNumber } from '../../../recurrence/lib/scheduleSummary.js';
import { useOccurrenceSkipping } from '../../hooks/useOccurrenceSkipping.js';
import { getDisplayedOccurrence } from '../../lib/nextAlert.js';
import { describeDaysUntil } from '../../lib/reminderLabels.js';
import { SnoozeLabel } from '../SnoozeLabel.jsx';

const APPEARANCE_BY_STATUS = {
  active: { variant: 'primary', timeColor: 'primary', pose: 'ringing' },
  paused: { variant: 'muted', timeColor: 'foreground-muted', pose: 'asleep' },
  finished: { variant: 'secondary', timeColor: 'secondary', pose: 'happy' },
};

/** The next occurrence, or the final one of a finished reminder, with what can be done to it. */
export function OccurrenceCard({ reminder, snoozeTime, onChangeTime }) {
  const { t } = useTranslation();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const { skipOccurrence } = useOccurrenceSkipping(reminder.id);
  const { variant, timeColor, pose } = APPEARANCE_BY_STATUS[reminder.status];
  const occurrence = getDisplayedOccurrence(reminder);
  const captionClauses = reminder.enabled
    ? [
        describeOccurrenceNumber(reminder, occurrence, t) ?? t('reminders.detail.next'),
        describeDaysUntil(occurrence, now.localDateTime, t),
      ]
    : [t(`reminders.detail.${reminder.status}`)];

  return (
    <Card variant={variant} className="gap-1 px-4 pb-2 pt-3">
      <View className="flex-row items-center">
        <View accessible className="flex-1">
          <Typography variant="caption" color="foreground-muted">
            {joinClauses(captionClauses, t)}
          </Typography>
          <Typography variant="display" weight="bold" color={timeColor}>
            {formatTime(occurrence, t)}
          </Typography>
          <Typography weight="medium">{formatDay(getDayNumber(occurrence), t)}</Typography>
          {snoozeTime && <SnoozeLabel snoozeTime={snoozeTime} />}
        </View>
        {!isLargeText && <Mascot pose={pose} />}
      </View>
      <ChipRow>
        <Chip
          variant="surface"
          icon={Clock}
          text={t('reminders.detail.changeTime')}
          onPress={onChangeTime}
        />
        {reminder.enabled && reminder.repeat && (
          <Chip
            variant="surface"
            text={t('reminders.detail.skip')}
            onPress={() => skipOccurrence(occurrence)}
          />
        )}
      </ChipRow>
    </Card>
  );
}
