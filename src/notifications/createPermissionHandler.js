/** Keeps `statusStore.permission` current. `onGranted` runs when a missing permission is granted. */
export function createPermissionHandler({ services, statusStore, runOperation, onGranted }) {
  const { notifications, linking } = services;
  let hasPrompted = false;

  async function publishPermission(permission) {
    const wasMissing = statusStore.getState().permission?.isGranted === false;
    statusStore.setState({ permission });
    if (wasMissing && permission.isGranted) await onGranted();
  }

  async function readPermission() {
    const permission = await notifications.getPermission();
    await publishPermission(permission);
    return permission;
  }

  async function showPrompt() {
    hasPrompted = true;
    const { wasPromptBlocked, ...permission } = await notifications.requestPermission();
    await publishPermission(permission);
    return { wasPromptBlocked };
  }

  return {
    refreshPermission: () => runOperation('refreshPermission', readPermission),

    /** Prompts, or opens the system settings if the OS shows no prompt. */
    requestPermission: () =>
      runOperation('requestPermission', async () => {
        const { wasPromptBlocked } = await showPrompt();
        if (wasPromptBlocked) await linking.openSettings('notifications');
      }),

    /** Prompts unless this process already has. */
    requestPermissionOnce: () =>
      runOperation('requestPermission', async () => {
        const { isGranted, canAskAgain } = await readPermission();
        if (!isGranted && canAskAgain && !hasPrompted) await showPrompt();
      }),
  };
}
