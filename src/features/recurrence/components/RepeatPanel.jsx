import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { ChipRadioGroup } from '../../../shared/components/ChipRadioGroup.jsx';
import { DashedLine } from '../../../shared/components/DashedLine.jsx';
import { IconLabel } from '../../../shared/components/IconLabel.jsx';
import { StepperRow } from '../../../shared/components/StepperRow.jsx';
import { findClampNotice } from '../lib/clampNotice.js';
import { createRepeatRule } from '../lib/ruleDefaults.js';
import { MAX_INTERVAL } from '../lib/scheduleSchema.js';
import { MonthDayOptions } from './MonthDayOptions.jsx';
import { NthWeekdayOptions } from './NthWeekdayOptions.jsx';
import { WeekdaysOptions } from './WeekdaysOptions.jsx';

const RULE_KINDS = {
  none: {},
  hourly: { unit: 'hour' },
  daily: { unit: 'day' },
  weekly: { unit: 'week' },
  monthly: { unit: 'month', Options: MonthDayOptions },
  yearly: { unit: 'year' },
  weekdaysWeekly: { unit: 'week', Options: WeekdaysOptions },
  nthWeekdayMonthly: { unit: 'month', Options: NthWeekdayOptions },
};

/** Edits `repeat`, a rule or null. */
export function RepeatPanel({ startAt, repeat, onChange }) {
  const { t } = useTranslation();
  const kind = repeat?.kind ?? 'none';
  const { unit, Options } = RULE_KINDS[kind];
  const clampNotice = repeat && findClampNotice({ startAt, repeat });

  return (
    <>
      <ChipRadioGroup
        options={Object.keys(RULE_KINDS)}
        value={kind}
        getLabel={(option) => t(`recurrence.kinds.${option}`)}
        onChange={(option) => onChange(createRepeatRule(option, startAt))}
      />
      {repeat && (
        <>
          <DashedLine />
          {Options && <Options startAt={startAt} repeat={repeat} onChange={onChange} />}
          <StepperRow
            text={t(`recurrence.interval.${repeat.interval > 1 ? 'multiple' : 'single'}`, {
              interval: repeat.interval,
              unit: t(`dates.fields.${unit}`),
            })}
            label={t('recurrence.interval.label')}
            value={repeat.interval}
            max={MAX_INTERVAL}
            onChange={(interval) => onChange({ ...repeat, interval })}
          />
        </>
      )}
      {clampNotice && <IconLabel icon={Info}>{t(clampNotice)}</IconLabel>}
    </>
  );
}
