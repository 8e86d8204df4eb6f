import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { WarningNotice } from '../../../../shared/components/WarningNotice.jsx';
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js';

export function PermissionNotice() {
  const { t } = useTranslation();
  const { isDenied, requestLabelKey, requestAccess } = useNotificationPermission();
  if (!isDenied) return null;
  return (
    <WarningNotice
      icon={BellOff}
      message={t('reminders.permission.message')}
      actionLabel={t(requestLabelKey)}
      onAction={requestAccess}
    />
  );
}
