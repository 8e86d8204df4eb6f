import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { PressableRow } from '../../../shared/components/PressableRow.jsx';
import { RowGroup } from '../../../shared/components/RowGroup.jsx';
import { useNow } from '../../../shared/hooks/useNow.js';
import { useSettings } from '../../../shared/hooks/useSettings.js';
import { formatDayOffset } from '../../../shared/i18n/formatters.js';
import { convertToLocalDateTime } from '../../../shared/lib/instant.js';
import { getDayNumber } from '../../../shared/lib/localDateTime.js';

function describeBackupAge(lastBackupAt, now, t) {
  const dayOffset = getDayNumber(convertToLocalDateTime(lastBackupAt)) - getDayNumber(now);
  return formatDayOffset(Math.min(0, dayOffset), t);
}

export function BackupRows({ flow }) {
  const { t } = useTranslation();
  const { lastBackupAt } = useSettings();
  const now = useNow().localDateTime;
  return (
    <RowGroup>
      <PressableRow
        icon={Upload}
        title={t('backup.create')}
        value={lastBackupAt && describeBackupAge(lastBackupAt, now, t)}
        onPress={flow.startBackup}
      />
      <PressableRow icon={Download} title={t('backup.restore')} onPress={flow.startRestore} />
    </RowGroup>
  );
}
