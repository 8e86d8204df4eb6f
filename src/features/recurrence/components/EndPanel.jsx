import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { ChipRadioGroup } from '../../../shared/components/ChipRadioGroup.jsx';
import { IconLabel } from '../../../shared/components/IconLabel.jsx';
import { StepperRow } from '../../../shared/components/StepperRow.jsx';
import { DateWheels } from '../../../shared/components/wheel/DateWheels.jsx';
import { WheelFrame } from '../../../shared/components/wheel/WheelFrame.jsx';
import { useNow } from '../../../shared/hooks/useNow.js';
import { formatDateTime } from '../../../shared/i18n/formatters.js';
import { parseJalaliDate, serializeJalaliDate } from '../../../shared/lib/jalali.js';
import { findFinalOccurrence } from '../lib/occurrences.js';
import { createScheduleEnd, getEndKind } from '../lib/ruleDefaults.js';
import { isValidSchedule, MAX_OCCURRENCE_LIMIT } from '../lib/scheduleSchema.js';

const END_KINDS = ['forever', 'date', 'count'];

/** Edits the `endDate` and `occurrenceLimit` of a repeating `schedule`. */
export function EndPanel({ schedule, onChange }) {
  const { t } = useTranslation();
  const now = useNow().localDateTime;
  const { startAt, endDate, occurrenceLimit } = schedule;
  const endKind = getEndKind(schedule);
  const finalOccurrence = isValidSchedule(schedule) && findFinalOccurrence(schedule);

  return (
    <>
      <ChipRadioGroup
        options={END_KINDS}
        value={endKind}
        getLabel={(kind) => t(`recurrence.end.kinds.${kind}`)}
        onChange={(kind) => onChange(createScheduleEnd(kind, { startAt, now }))}
      />
      {endKind === 'date' && (
        <WheelFrame>
          <DateWheels
            value={parseJalaliDate(endDate)}
            onChange={(date) => onChange({ endDate: serializeJalaliDate(date) })}
          />
        </WheelFrame>
      )}
      {endKind === 'count' && (
        <StepperRow
          text={t('recurrence.end.countLabel')}
          label={t('recurrence.end.countLabel')}
          value={occurrenceLimit}
          max={MAX_OCCURRENCE_LIMIT}
          onChange={(limit) => onChange({ occurrenceLimit: limit })}
        />
      )}
      {finalOccurrence && (
        <IconLabel icon={Flag}>
          {t('recurrence.end.finalOccurrence', { dateTime: formatDateTime(finalOccurrence, t) })}
        </IconLabel>
      )}
    </>
  );
}
