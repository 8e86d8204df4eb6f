import { useTranslation } from 'react-i18next';
import { ChipRadioGroup } from '../../../shared/components/ChipRadioGroup.jsx';
import { ORDINALS } from '../lib/scheduleSchema.js';
import { WeekdayButtons } from './WeekdayButtons.jsx';

export function NthWeekdayOptions({ repeat, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <ChipRadioGroup
        options={ORDINALS}
        value={repeat.ordinal}
        getLabel={(ordinal) => t(`recurrence.shortOrdinals.${ordinal}`)}
        onChange={(ordinal) => onChange({ ...repeat, ordinal })}
      />
      <WeekdayButtons
        role="radio"
        checkedWeekdays={[repeat.weekday]}
        onPress={(weekday) => onChange({ ...repeat, weekday })}
      />
    </>
  );
}
