import { useTranslation } from 'react-i18next';
import { Switch } from '../../../shared/components/Switch.jsx';

export function ReminderSwitch({ reminder, onChange }) {
  const { t } = useTranslation();
  return (
    <Switch
      label={t('reminders.actions.toggle', { title: reminder.title })}
      isChecked={reminder.enabled}
      onChange={(isEnabled) => onChange(reminder, isEnabled)}
    />
  );
}
