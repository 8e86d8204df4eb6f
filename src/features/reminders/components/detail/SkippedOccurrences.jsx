import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../../shared/components/Chip.jsx';
import { RowGroup } from '../../../../shared/components/RowGroup.jsx';
import { SectionTitle } from '../../../../shared/components/SectionTitle.jsx';
import { Typography } from '../../../../shared/components/Typography.jsx';
import { useNow } from '../../../../shared/hooks/useNow.js';
import { formatCompactDateTime, joinClauses } from '../../../../shared/i18n/formatters.js';
import { useOccurrenceSkipping } from '../../hooks/useOccurrenceSkipping.js';

export function SkippedOccurrences({ reminder }) {
  const { t } = useTranslation();
  const now = useNow().localDateTime;
  const { restoreOccurrence } = useOccurrenceSkipping(reminder.id);
  const futureSkips = reminder.skippedOccurrences.filter((occurrence) => occurrence > now);

  if (futureSkips.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('reminders.detail.skippedTitle')}</SectionTitle>
      <RowGroup>
        {futureSkips.map((occurrence) => {
          const dateTime = formatCompactDateTime(occurrence, t);
          return (
            <View key={occurrence} className="flex-row items-center gap-2 py-1">
              <Typography variant="label" color="foreground-muted" className="flex-1">
                {dateTime}
              </Typography>
              <Chip
                text={t('reminders.detail.restore')}
                label={joinClauses([t('reminders.detail.restore'), dateTime], t)}
                onPress={() => restoreOccurrence(occurrence)}
              />
            </View>
          );
        })}
      </RowGroup>
    </>
  );
}
