import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../shared/components/Chip.jsx';
import { ChipRow } from '../../../../shared/components/ChipRow.jsx';
import { Typography } from '../../../../shared/components/Typography.jsx';
import { formatDuration } from '../../../../shared/i18n/formatters.js';
import { compareNumbers, toggleItem } from '../../../../shared/lib/collections.js';
import { MINUTES_PER_DAY } from '../../../../shared/lib/localDateTime.js';
import { CustomOffsetForm } from './CustomOffsetForm.jsx';

const PRESET_OFFSETS = [10, 30, 60, MINUTES_PER_DAY, 3 * MINUTES_PER_DAY, 7 * MINUTES_PER_DAY];

/** Edits `offsets`, the minutes before each occurrence at which an advance alert rings. */
export function AdvancePanel({ offsets, onChange }) {
  const { t } = useTranslation();
  const [isCustomOpen, setIsCustomOpen] = useState(false);
  const shownOffsets = [...new Set([...PRESET_OFFSETS, ...offsets])].sort(compareNumbers);
  const toggleOffset = (offset) => onChange(toggleItem(offsets, offset).sort(compareNumbers));

  function addCustomOffset(offset) {
    if (!offsets.includes(offset)) toggleOffset(offset);
    setIsCustomOpen(false);
  }

  return (
    <>
      <Typography variant="caption" color="foreground-muted">
        {t('reminders.advance.hint')}
      </Typography>
      <ChipRow>
        {shownOffsets.map((offset) => (
          <Chip
            key={offset}
            role="checkbox"
            text={formatDuration(offset, t)}
            isChecked={offsets.includes(offset)}
            onPress={() => toggleOffset(offset)}
          />
        ))}
        <Chip
          icon={Plus}
          text={t('reminders.advance.custom')}
          aria-expanded={isCustomOpen}
          onPress={() => setIsCustomOpen(!isCustomOpen)}
        />
      </ChipRow>
      {isCustomOpen && <CustomOffsetForm onSubmit={addCustomOffset} />}
    </>
  );
}
