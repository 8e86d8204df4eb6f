import { useTranslation } from 'react-i18next';
import { Switch } from '../../../shared/components/Switch.jsx';

/** It is on whenever the reminder will ring, which a finished one does while `isSnoozed`. */
export function ReminderSwitch({ reminder, isSnoozed, onChange }) {
  const { t } = useTranslation();
  return (
    <Switch
      label={t('reminders.actions.toggle', { title: reminder.title })}
      isChecked={reminder.enabled || isSnoozed}
      onChange={(isEnabled) => onChange(reminder, isEnabled)}
    />
  );
}
