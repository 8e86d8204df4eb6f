import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../shared/components/Button.jsx';
import { FieldError } from '../../../../shared/components/FieldError.jsx';
import { TextButton } from '../../../../shared/components/TextButton.jsx';
import { TextField } from '../../../../shared/components/TextField.jsx';
import { Sheet } from '../../../../shared/components/sheet/Sheet.jsx';
import { useNow } from '../../../../shared/hooks/useNow.js';
import { useSettings } from '../../../../shared/hooks/useSettings.js';
import { addLocalMinutes, getMinuteNumber } from '../../../../shared/lib/localDateTime.js';
import { ROUTES } from '../../../../shared/lib/routes.js';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.js';
import { useDraftSaver } from '../../hooks/useDraftSaver.js';
import { createDraft, extractDraft, hasDraftChanged } from '../../lib/draft.js';
import { getDisplayedOccurrence } from '../../lib/nextAlert.js';
import {
  applyStartAt,
  applyText,
  buildQuickDraft,
  createQuickForm,
  dismissReading,
} from '../../lib/quickForm.js';
import { findNextFullHour } from '../../lib/startTimes.js';
import { FinishedNotice } from './FinishedNotice.jsx';
import { QuickTimeSection } from './QuickTimeSection.jsx';

/**
 * Returns the minutes from `startAt` to what the wheel shows: the next occurrence, whose time of
 * day differs from the start's in an hourly series.
 */
function getWheelOffset(reminder) {
  if (!reminder) return 0;
  return getMinuteNumber(getDisplayedOccurrence(reminder)) - getMinuteNumber(reminder.startAt);
}

/** Adds a reminder, at `initialStartAt` if given. With `reminder`, it is quick edit. */
export function QuickSheet({ reminder, initialStartAt, onClosed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSettings();
  const now = useNow().localDateTime;
  const confirmDiscard = useDiscardConfirmation();
  const sheetRef = useRef(null);
  const [initialDraft] = useState(() =>
    reminder
      ? extractDraft(reminder)
      : createDraft({ startAt: initialStartAt ?? findNextFullHour(now) }, settings),
  );
  const [form, setForm] = useState(() =>
    createQuickForm(initialDraft, { isParsing: !reminder, isDayPicked: Boolean(initialStartAt) }),
  );
  const [errors, setErrors] = useState({});
  const draft = buildQuickDraft(form, initialDraft);
  const hasChanges = hasDraftChanged(draft, initialDraft);
  const saveDraft = useDraftSaver({
    reminderId: reminder?.id,
    onErrors: setErrors,
    onSaved: () => sheetRef.current?.closeSheet(),
  });

  function changeText(text) {
    setForm(applyText(form, text, { now, settings }));
    setErrors({});
  }

  const wheelOffset = getWheelOffset(reminder);
  const changeWheelValue = useCallback(
    (value) => {
      setForm((currentForm) => applyStartAt(currentForm, addLocalMinutes(value, -wheelOffset)));
      setErrors({});
    },
    [wheelOffset],
  );

  function openEditor() {
    const params = { reminderId: reminder?.id, draftFields: draft, hasUnsavedInput: hasChanges };
    sheetRef.current.closeSheet(() => navigation.navigate(ROUTES.reminderEditor, params));
  }

  const { title: titleError, ...otherErrors } = errors;
  const [otherError] = Object.values(otherErrors);
  return (
    <Sheet
      ref={sheetRef}
      title={t(reminder ? 'reminders.quick.editTitle' : 'reminders.quick.addTitle')}
      headerAction={<TextButton label={t('reminders.quick.moreOptions')} onPress={openEditor} />}
      confirmDismiss={hasChanges ? confirmDiscard : undefined}
      onClosed={onClosed}
    >
      {reminder?.status === 'finished' && <FinishedNotice isRepeating={reminder.repeat !== null} />}
      <TextField
        isInSheet
        autoFocus={!reminder}
        label={t('reminders.fields.title')}
        placeholder={t(
          reminder ? 'reminders.editor.titlePlaceholder' : 'reminders.quick.placeholder',
        )}
        enterKeyHint="done"
        value={form.text}
        onChangeText={changeText}
        errorMessage={titleError && t(titleError)}
      />
      <QuickTimeSection
        schedule={draft}
        isParsed={form.reading !== null}
        isTimeOnly={Boolean(reminder?.repeat)}
        wheelValue={addLocalMinutes(draft.startAt, wheelOffset)}
        onChangeWheelValue={changeWheelValue}
        onDismissReading={() => setForm(dismissReading)}
      />
      <FieldError message={otherError && t(otherError)} />
      <Button label={t('common.save')} onPress={() => saveDraft(draft)} className="mt-1" />
    </Sheet>
  );
}
