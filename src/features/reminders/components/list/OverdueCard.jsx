import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../shared/components/Card.jsx';
import { Chip } from '../../../../shared/components/Chip.jsx';
import { ChipRow } from '../../../../shared/components/ChipRow.jsx';
import { Touchable } from '../../../../shared/components/Touchable.jsx';
import { Typography } from '../../../../shared/components/Typography.jsx';
import { useNow } from '../../../../shared/hooks/useNow.js';
import { joinClauses } from '../../../../shared/i18n/formatters.js';
import { isolateUserText } from '../../../../shared/lib/text.js';
import { findLatestOccurrence } from '../../../recurrence/lib/occurrences.js';
import { describeOccurrenceNumber } from '../../../recurrence/lib/scheduleSummary.js';
import { describeRelativeTime } from '../../lib/reminderLabels.js';
import { SnoozeChoices } from './SnoozeChoices.jsx';

export function OverdueCard({ reminder, dueAt, onOpen, onDone }) {
  const { t } = useTranslation();
  const now = useNow().localDateTime;
  const [isChoosingSnooze, setIsChoosingSnooze] = useState(false);
  const occurrence = findLatestOccurrence(reminder, dueAt);
  const subtitle = joinClauses(
    [
      describeRelativeTime(dueAt, now, t),
      occurrence && describeOccurrenceNumber(reminder, occurrence, t),
    ],
    t,
  );

  return (
    <Card variant="primary" className="px-4 pb-2">
      <Touchable
        label={joinClauses([t('reminders.overdue.title'), reminder.title, subtitle], t)}
        onPress={onOpen}
        className="pb-1 pt-3"
      >
        <Typography weight="medium" numberOfLines={2}>
          {isolateUserText(reminder.title)}
        </Typography>
        <Typography variant="label" color="foreground-muted">
          {subtitle}
        </Typography>
      </Touchable>
      <ChipRow>
        <Chip variant="primary" icon={Check} text={t('reminders.overdue.done')} onPress={onDone} />
        <Chip
          variant="surface"
          icon={AlarmClock}
          text={t('reminders.overdue.snooze')}
          aria-expanded={isChoosingSnooze}
          onPress={() => setIsChoosingSnooze(!isChoosingSnooze)}
        />
      </ChipRow>
      {isChoosingSnooze && <SnoozeChoices reminderId={reminder.id} />}
    </Card>
  );
}
