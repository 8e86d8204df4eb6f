import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card.jsx';
import { SectionTitle } from '../../../shared/components/SectionTitle.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { useNow } from '../../../shared/hooks/useNow.js';
import { listOccurrences } from '../lib/occurrences.js';
import { isValidSchedule } from '../lib/scheduleSchema.js';
import { OccurrenceList } from './OccurrenceList.jsx';

/** A titled card of the next `maxCount` occurrences of `schedule`, which may be half-edited. */
export function OccurrencePreview({ schedule, maxCount }) {
  const { t } = useTranslation();
  const afterDateTime = useNow().localDateTime;
  const isValid = isValidSchedule(schedule);
  const occurrences = isValid ? listOccurrences(schedule, { afterDateTime, maxCount }) : [];
  const titleKey = occurrences.length > 1 ? 'nextOccurrences' : 'nextOccurrence';

  return (
    <>
      <SectionTitle>
        {t(`recurrence.preview.${titleKey}`, { total: occurrences.length })}
      </SectionTitle>
      <Card variant="muted" className="px-4 py-3">
        <OccurrenceList occurrences={occurrences} />
        {occurrences.length === 0 && (
          <Typography variant="label" color="foreground-muted">
            {t(isValid ? 'recurrence.preview.empty' : 'recurrence.preview.invalid')}
          </Typography>
        )}
      </Card>
    </>
  );
}
