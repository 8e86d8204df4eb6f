import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../shared/components/sheet/Sheet.jsx';
import { BackupFailure } from './BackupFailure.jsx';
import { BackupNotice } from './BackupNotice.jsx';
import { RestorePreview } from './RestorePreview.jsx';

/** Shows the current step of `flow`, from `useBackupFlow`. */
export function BackupSheet({ flow }) {
  const { t } = useTranslation();
  const sheetRef = useRef(null);
  const { name, operation, error, backup, plan } = flow.step;
  const closeSheet = (afterClose) => sheetRef.current.closeSheet(afterClose);
  const titleKeys = {
    backupNotice: 'backup.create',
    restorePreview: 'backup.preview.title',
    failure: `backup.errors.${operation}Title`,
  };

  return (
    <Sheet ref={sheetRef} title={t(titleKeys[name])} onClosed={flow.closeStep}>
      {name === 'backupNotice' && <BackupNotice onConfirm={() => closeSheet(flow.confirmBackup)} />}
      {name === 'restorePreview' && (
        <RestorePreview
          plan={plan}
          onConfirm={() => closeSheet(() => flow.confirmRestore(backup))}
          onCancel={() => closeSheet()}
        />
      )}
      {name === 'failure' && <BackupFailure error={error} onClose={() => closeSheet()} />}
    </Sheet>
  );
}
