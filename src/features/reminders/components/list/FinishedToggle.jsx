import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { PressableRow } from '../../../../shared/components/PressableRow.jsx';

export function FinishedToggle({ finishedCount, isExpanded, onChange }) {
  const { t } = useTranslation();
  return (
    <PressableRow
      icon={CircleCheck}
      title={t('reminders.list.finishedToggle', { total: finishedCount })}
      trailingIcon={isExpanded ? ChevronUp : ChevronDown}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      className="mt-2 px-1"
    />
  );
}
