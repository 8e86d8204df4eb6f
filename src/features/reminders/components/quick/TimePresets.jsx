import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../shared/components/Chip.jsx';
import { ChipRow } from '../../../../shared/components/ChipRow.jsx';
import { useNow } from '../../../../shared/hooks/useNow.js';
import { useSettings } from '../../../../shared/hooks/useSettings.js';
import { listTimePresets } from '../../lib/startTimes.js';

export function TimePresets({ value, onChange }) {
  const { t } = useTranslation();
  const presets = listTimePresets(useNow().localDateTime, useSettings());
  return (
    <ChipRow>
      {presets.map(({ name, startAt }) => (
        <Chip
          key={name}
          variant={startAt === value ? 'primarySoft' : 'muted'}
          text={t(`reminders.quick.presets.${name}`)}
          onPress={() => onChange(startAt)}
        />
      ))}
    </ChipRow>
  );
}
