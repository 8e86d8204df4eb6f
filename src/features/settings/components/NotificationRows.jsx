import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { PressableRow } from '../../../shared/components/PressableRow.jsx';
import { RowGroup } from '../../../shared/components/RowGroup.jsx';
import { useActionRunner } from '../../../shared/hooks/useActionRunner.js';
import { useRuntime } from '../../../shared/hooks/useRuntime.js';
import { useSnackbar } from '../../../shared/hooks/useSnackbar.js';
import { useSystemSettings } from '../../../shared/hooks/useSystemSettings.js';
import { useNotificationPermission } from '../../reminders/hooks/useNotificationPermission.js';

const ICON_BY_PAGE = { notifications: Settings, exactAlarms: AlarmClock, battery: BatteryMedium };

export function NotificationRows() {
  const { t } = useTranslation();
  const { services, alerts } = useRuntime();
  const runAction = useActionRunner();
  const openSystemSettings = useSystemSettings();
  const { showSnackbar } = useSnackbar();
  const { isDenied } = useNotificationPermission();
  const pages = services.linking.settingsPages.filter((page) => page in ICON_BY_PAGE);

  async function sendTestNotification() {
    if (!isDenied) await alerts.sendTestNotification();
    showSnackbar(t(isDenied ? 'settings.test.denied' : 'settings.test.sent'));
  }

  return (
    <RowGroup>
      <PressableRow
        icon={BellRing}
        title={t('settings.test.title')}
        onPress={() => runAction('sendTestNotification', sendTestNotification)}
      />
      {pages.map((page) => (
        <PressableRow
          key={page}
          icon={ICON_BY_PAGE[page]}
          title={t(`settings.systemPages.${page}`)}
          onPress={() => openSystemSettings(page)}
        />
      ))}
    </RowGroup>
  );
}
