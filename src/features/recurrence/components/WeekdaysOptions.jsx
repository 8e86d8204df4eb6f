import { useTranslation } from 'react-i18next';
import { ChipRadioGroup } from '../../../shared/components/ChipRadioGroup.jsx';
import { compareNumbers, toggleItem } from '../../../shared/lib/collections.js';
import { findWeekdayPreset, WEEKDAY_PRESETS } from '../lib/weekdayPresets.js';
import { WeekdayButtons } from './WeekdayButtons.jsx';

export function WeekdaysOptions({ repeat, onChange }) {
  const { t } = useTranslation();
  const changeWeekdays = (weekdays) => onChange({ ...repeat, weekdays });
  return (
    <>
      <WeekdayButtons
        role="checkbox"
        checkedWeekdays={repeat.weekdays}
        onPress={(weekday) =>
          changeWeekdays(toggleItem(repeat.weekdays, weekday).sort(compareNumbers))
        }
      />
      <ChipRadioGroup
        options={Object.keys(WEEKDAY_PRESETS)}
        value={findWeekdayPreset(repeat.weekdays)}
        getLabel={(preset) => t(`recurrence.weekdayPresets.${preset}`)}
        onChange={(preset) => changeWeekdays(WEEKDAY_PRESETS[preset])}
      />
    </>
  );
}
