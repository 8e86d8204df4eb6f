import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '../../../../shared/components/IconLabel.jsx';

export function FinishedNotice({ isRepeating }) {
  const { t } = useTranslation();
  return (
    <IconLabel icon={Info} variant="label" color="warning">
      {t(isRepeating ? 'reminders.quick.needsNewEnd' : 'reminders.quick.needsNewTime')}
    </IconLabel>
  );
}
