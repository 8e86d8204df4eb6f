import { useStore } from 'zustand';
import { useRuntime } from '../../../shared/hooks/useRuntime.js';
import { useSystemSettings } from '../../../shared/hooks/useSystemSettings.js';

/** `requestAccess` asks while the OS allows it, and otherwise opens the system settings. */
export function useNotificationPermission() {
  const { alerts } = useRuntime();
  const openSystemSettings = useSystemSettings();
  const permission = useStore(alerts.statusStore, (state) => state.permission);
  const canAskAgain = permission?.canAskAgain;
  return {
    isDenied: permission?.isGranted === false,
    requestLabelKey: canAskAgain ? 'reminders.permission.request' : 'common.openSystemSettings',
    requestAccess: () =>
      canAskAgain ? alerts.requestPermission() : openSystemSettings('notifications'),
  };
}
