import { memo } from 'react';
import { OccurrencePreview } from '../../../recurrence/components/OccurrencePreview.jsx';
import { useEditor } from '../../hooks/useEditor.js';
import { extractSchedule, hasScheduleChanged } from '../../lib/draft.js';

const PREVIEW_COUNT = 5;

export const EditorPreview = memo(function EditorPreview() {
  // An unchanged schedule keeps its skipped occurrences, which only the saved reminder holds.
  const schedule = useEditor(({ draft, savedReminder }) =>
    hasScheduleChanged(draft, savedReminder) ? extractSchedule(draft) : savedReminder,
  );
  if (!schedule.repeat) return null;
  return <OccurrencePreview schedule={schedule} maxCount={PREVIEW_COUNT} />;
});
