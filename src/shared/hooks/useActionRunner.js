import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from './useRuntime.js';
import { useSnackbar } from './useSnackbar.js';

/**
 * Returns `runAction(operation, action)`, which resolves to whether `action` succeeded. A failure
 * is shown to the user and reported under the name `operation`.
 */
export function useActionRunner() {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const { showSnackbar } = useSnackbar();

  return useCallback(
    async (operation, action) => {
      try {
        await action();
        return true;
      } catch (error) {
        services.reportCrash(error, { operation });
        showSnackbar(t('common.actionFailed'));
        return false;
      }
    },
    [services, showSnackbar, t],
  );
}
