import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MascotMessage } from '../../../../shared/components/MascotMessage.jsx';
import { Typography } from '../../../../shared/components/Typography.jsx';
import { useNow } from '../../../../shared/hooks/useNow.js';
import { isolateUserText } from '../../../../shared/lib/text.js';
import { findSoonestReminder } from '../../lib/nextAlert.js';
import { describeTimeUntil } from '../../lib/reminderLabels.js';

/** The mascot says what matters now: unanswered reminders, or else the next one. */
export function Headline({ reminders, overdueCount }) {
  const { t } = useTranslation();
  const now = useNow();

  if (overdueCount > 0) {
    const countKey = overdueCount === 1 ? 'overdueSingle' : 'overdueMultiple';
    return (
      <MascotMessage pose="worried" caption={t('reminders.headline.overdue')}>
        <Typography weight="medium">
          <Typography weight="medium" color="primary">
            {t(`reminders.headline.${countKey}`, { total: overdueCount })}
          </Typography>{' '}
          {t('reminders.headline.overdueSuffix')}
        </Typography>
      </MascotMessage>
    );
  }

  const soonest = findSoonestReminder(reminders, now);
  if (!soonest) {
    return (
      <MascotMessage pose="happy" caption={t('reminders.headline.idle')}>
        <Typography weight="medium">{t('reminders.headline.idleMessage')}</Typography>
      </MascotMessage>
    );
  }

  return (
    <MascotMessage pose="idle" caption={t('reminders.headline.next')}>
      <View className="flex-row flex-wrap gap-x-1">
        <Typography weight="medium" numberOfLines={2} className="max-w-full">
          {t('reminders.headline.nextTitle', { title: isolateUserText(soonest.reminder.title) })}
        </Typography>
        <Typography weight="medium" color="primary">
          {describeTimeUntil(soonest.alertTime, now.localDateTime, t)}
        </Typography>
      </View>
    </MascotMessage>
  );
}
