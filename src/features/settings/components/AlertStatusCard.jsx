import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../../shared/components/Card.jsx';
import { Chip } from '../../../shared/components/Chip.jsx';
import { ChipRow } from '../../../shared/components/ChipRow.jsx';
import { Mascot } from '../../../shared/components/Mascot.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { useRuntime } from '../../../shared/hooks/useRuntime.js';
import { formatDay } from '../../../shared/i18n/formatters.js';
import { getDayNumber } from '../../../shared/lib/localDateTime.js';
import { useNotificationPermission } from '../../reminders/hooks/useNotificationPermission.js';

function describeWindow({ scheduledUntil, hasUnscheduledOccurrences }, t) {
  if (scheduledUntil === null) return t('settings.status.nothingScheduled');
  const date = formatDay(getDayNumber(scheduledUntil), t, 'dayMonthYear');
  const text = t('settings.status.scheduledUntil', { date });
  return hasUnscheduledOccurrences ? `${text} ${t('settings.status.hasMore')}` : text;
}

export function AlertStatusCard() {
  const { t } = useTranslation();
  const status = useStore(useRuntime().alerts.statusStore);
  const { isDenied, requestLabelKey, requestAccess } = useNotificationPermission();
  const color = isDenied ? 'warning' : 'secondary';

  return (
    <Card variant={color} className="flex-row items-center gap-2 px-4 py-3">
      <View className="flex-1">
        <Typography weight="bold" color={color}>
          {t(isDenied ? 'reminders.permission.message' : 'settings.status.granted')}
        </Typography>
        <Typography variant="caption" color="foreground-muted">
          {isDenied ? t('settings.status.denied') : describeWindow(status, t)}
        </Typography>
        {isDenied && (
          <ChipRow className="pt-1">
            <Chip variant="surface" text={t(requestLabelKey)} onPress={requestAccess} />
          </ChipRow>
        )}
      </View>
      <Mascot pose={isDenied ? 'worried' : 'happy'} size="small" />
    </Card>
  );
}
