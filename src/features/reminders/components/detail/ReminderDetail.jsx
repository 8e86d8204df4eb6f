import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../../../shared/components/Screen.jsx';
import { ScreenBody } from '../../../../shared/components/ScreenBody.jsx';
import { ScreenHeader } from '../../../../shared/components/ScreenHeader.jsx';
import { Typography } from '../../../../shared/components/Typography.jsx';
import { useNow } from '../../../../shared/hooks/useNow.js';
import { isBlank, isolateUserText } from '../../../../shared/lib/text.js';
import { ContactSheet } from '../../../contacts/components/ContactSheet.jsx';
import { NoteCard } from '../../../contacts/components/NoteCard.jsx';
import { OccurrencePreview } from '../../../recurrence/components/OccurrencePreview.jsx';
import { useReminderActions } from '../../hooks/useReminderActions.js';
import { findPendingSnooze } from '../../lib/nextAlert.js';
import { ReminderSwitch } from '../ReminderSwitch.jsx';
import { QuickSheet } from '../quick/QuickSheet.jsx';
import { DetailFields } from './DetailFields.jsx';
import { DetailFooter } from './DetailFooter.jsx';
import { OccurrenceCard } from './OccurrenceCard.jsx';
import { SkippedOccurrences } from './SkippedOccurrences.jsx';

const PREVIEW_COUNT = 10;

export function ReminderDetail({ reminder }) {
  const { t } = useTranslation();
  const [editedReminder, setEditedReminder] = useState(null);
  const [pressedTag, setPressedTag] = useState(null);
  const actions = useReminderActions(setEditedReminder);
  const snoozeTime = findPendingSnooze(reminder, useNow());
  const { title, note, contactTags, repeat, nextFireAt } = reminder;

  function renderSheet() {
    if (editedReminder) {
      return <QuickSheet reminder={editedReminder} onClosed={() => setEditedReminder(null)} />;
    }
    return pressedTag && <ContactSheet tag={pressedTag} onClosed={() => setPressedTag(null)} />;
  }

  return (
    <Screen sheet={renderSheet()}>
      <ScreenHeader title={t('reminders.detail.title')} />
      <ScreenBody>
        <View className="gap-3">
          <View className="flex-row items-start gap-3">
            <Typography role="heading" variant="title" weight="bold" className="flex-1">
              {isolateUserText(title)}
            </Typography>
            <ReminderSwitch
              reminder={reminder}
              isSnoozed={snoozeTime !== null}
              onChange={actions.setEnabled}
            />
          </View>
          <OccurrenceCard
            reminder={reminder}
            snoozeTime={snoozeTime}
            onChangeTime={() => setEditedReminder(reminder)}
          />
          {!isBlank(note) && (
            <NoteCard note={note} contactTags={contactTags} onPressTag={setPressedTag} />
          )}
          <DetailFields reminder={reminder} />
        </View>
        <SkippedOccurrences reminder={reminder} />
        {repeat && nextFireAt && <OccurrencePreview schedule={reminder} maxCount={PREVIEW_COUNT} />}
      </ScreenBody>
      <DetailFooter reminder={reminder} actions={actions} />
    </Screen>
  );
}
