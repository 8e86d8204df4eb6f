import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../shared/hooks/useRuntime.js';
import { useSnackbar } from '../../../shared/hooks/useSnackbar.js';
import { getTranslator } from '../../../shared/i18n/i18n.js';
import { readClock } from '../../../shared/lib/clock.js';
import { BackupError } from '../lib/BackupError.js';
import { buildBackupFile, readBackupFile } from '../lib/backupFile.js';
import { planRestore, restoreBackup } from '../lib/restoreBackup.js';

/** Runs backup and restore. `step` describes the sheet to show, and is null when there is none. */
export function useBackupFlow() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { services, reminderStore, settingsStore } = runtime;
  const { showSnackbar } = useSnackbar();
  const [step, setStep] = useState(null);
  const isBusyRef = useRef(false);

  /** `operation` is `backup` or `restore`. */
  async function runOperation(operation, action) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    try {
      await action();
    } catch (error) {
      const isRefusal = error instanceof BackupError;
      if (!isRefusal) services.reportCrash(error, { operation });
      setStep({ name: 'failure', operation, error: isRefusal ? error : new BackupError('device') });
    }
    isBusyRef.current = false;
  }

  async function sendBackup() {
    const now = readClock(services.clock);
    const { settings, updateSettings } = settingsStore.getState();
    const file = buildBackupFile({ reminders: reminderStore.getState().reminders, settings }, now);
    if (!(await services.sharing.shareFile(file))) return;
    await updateSettings({ lastBackupAt: now.instant });
    showSnackbar(t('backup.sent'));
  }

  async function previewRestore() {
    const file = await services.files.pickFile();
    if (file === null) return;
    const backup = await readBackupFile(file);
    const plan = planRestore(backup, reminderStore.getState().reminders, readClock(services.clock));
    setStep({ name: 'restorePreview', backup, plan });
  }

  async function applyRestore(backup) {
    const total = (await restoreBackup(backup, runtime)).length;
    // The restore may have changed the digit style.
    const { digitStyle } = settingsStore.getState().settings;
    showSnackbar(getTranslator(digitStyle)('backup.restored', { total }));
  }

  return {
    step,
    closeStep: () => setStep(null),
    startBackup: () => setStep({ name: 'backupNotice' }),
    confirmBackup: () => runOperation('backup', sendBackup),
    startRestore: () => runOperation('restore', previewRestore),
    confirmRestore: (backup) => runOperation('restore', () => applyRestore(backup)),
  };
}
