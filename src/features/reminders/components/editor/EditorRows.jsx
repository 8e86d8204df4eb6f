import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExpandableRow } from '../../../../shared/components/ExpandableRow.jsx';
import { PressableRow } from '../../../../shared/components/PressableRow.jsx';
import { RowGroup } from '../../../../shared/components/RowGroup.jsx';
import { DateTimePicker } from '../../../../shared/components/wheel/DateTimePicker.jsx';
import { ROUTES } from '../../../../shared/lib/routes.js';
import { EndPanel } from '../../../recurrence/components/EndPanel.jsx';
import { RepeatPanel } from '../../../recurrence/components/RepeatPanel.jsx';
import { useEditor } from '../../hooks/useEditor.js';
import { useFieldRows } from '../../hooks/useFieldRows.js';
import { extractSchedule } from '../../lib/draft.js';
import { getErrorsBySection } from '../../stores/createEditorStore.js';
import { AdvancePanel } from './AdvancePanel.jsx';
import { EditorPreview } from './EditorPreview.jsx';

export const EditorRows = memo(function EditorRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const schedule = useEditor(({ draft }) => extractSchedule(draft));
  const advanceMinutes = useEditor(({ draft }) => draft.advanceMinutes);
  const melodyId = useEditor(({ draft }) => draft.melodyId);
  const errorsBySection = useEditor(({ errors }) => getErrorsBySection(errors));
  const expandedSection = useEditor((state) => state.expandedSection);
  const toggleSection = useEditor((state) => state.toggleSection);
  const updateDraft = useEditor((state) => state.updateDraft);
  const rows = useFieldRows({ ...schedule, advanceMinutes, melodyId });

  function getRowProps(section) {
    return {
      ...rows[section],
      errorMessage: errorsBySection[section] && t(errorsBySection[section]),
      isExpanded: section === expandedSection,
      onToggle: () => toggleSection(section),
    };
  }

  const trailingRows = [
    schedule.repeat && (
      <ExpandableRow key="end" {...getRowProps('end')}>
        <EndPanel schedule={schedule} onChange={updateDraft} />
      </ExpandableRow>
    ),
    <ExpandableRow key="advance" {...getRowProps('advance')}>
      <AdvancePanel
        offsets={advanceMinutes}
        onChange={(offsets) => updateDraft({ advanceMinutes: offsets })}
      />
    </ExpandableRow>,
    <PressableRow
      key="melody"
      {...rows.melody}
      onPress={() => navigation.navigate(ROUTES.editorMelody)}
    />,
  ];
  // While the rule is edited, the trailing rows move below the preview to keep that in view.
  const isRepeatExpanded = expandedSection === 'repeat';

  return (
    <>
      <RowGroup>
        <ExpandableRow {...getRowProps('start')}>
          <View className="-mx-2">
            <DateTimePicker
              value={schedule.startAt}
              onChange={(startAt) => updateDraft({ startAt })}
            />
          </View>
        </ExpandableRow>
        <ExpandableRow {...getRowProps('repeat')}>
          <RepeatPanel
            startAt={schedule.startAt}
            repeat={schedule.repeat}
            onChange={(repeat) => updateDraft({ repeat })}
          />
        </ExpandableRow>
        {!isRepeatExpanded && trailingRows}
      </RowGroup>
      <EditorPreview />
      {isRepeatExpanded && <RowGroup className="mt-3">{trailingRows}</RowGroup>}
    </>
  );
});
