/** Keeps `statusStore.permission` current. `onGranted` runs when a missing permission is granted. */
export function createPermissionHandler({ notifications, statusStore, runOperation, onGranted }) {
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

  async function promptIfAllowed({ shouldRepeat }) {
    const { isGranted, canAskAgain } = await readPermission();
    if (isGranted || !canAskAgain || (hasPrompted && !shouldRepeat)) return;
    hasPrompted = true;
    await publishPermission(await notifications.requestPermission());
  }

  return {
    refreshPermission: () => runOperation('refreshPermission', readPermission),

    requestPermission: () =>
      runOperation('requestPermission', () => promptIfAllowed({ shouldRepeat: true })),

    /** Prompts unless this process already has. */
    requestPermissionOnce: () =>
      runOperation('requestPermission', () => promptIfAllowed({ shouldRepeat: false })),
  };
}
