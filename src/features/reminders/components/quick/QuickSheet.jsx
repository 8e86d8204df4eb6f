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
import { ROUTES } from '../../../../shared/lib/routes.js';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.js';
import { useDraftSaver } from '../../hooks/useDraftSaver.js';
import { createDraft, extractDraft, hasDraftChanged } from '../../lib/draft.js';
import { convertStartToWheelValue, convertWheelValueToStart } from '../../lib/quickEditWheel.js';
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

  const changeWheelValue = useCallback(
    (value) => {
      setForm((currentForm) =>
        applyStartAt(currentForm, convertWheelValueToStart(value, reminder)),
      );
      setErrors({});
    },
    [reminder],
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
        wheelValue={convertStartToWheelValue(draft.startAt, reminder)}
        onChangeWheelValue={changeWheelValue}
        onDismissReading={() => setForm(dismissReading)}
      />
      <FieldError message={otherError && t(otherError)} />
      <Button label={t('common.save')} onPress={() => saveDraft(draft)} className="mt-1" />
    </Sheet>
  );
}
