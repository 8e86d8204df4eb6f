import { useTranslation } from 'react-i18next';
import { Screen } from '../../../shared/components/Screen.jsx';
import { ScreenBody } from '../../../shared/components/ScreenBody.jsx';
import { ScreenHeader } from '../../../shared/components/ScreenHeader.jsx';
import { SectionTitle } from '../../../shared/components/SectionTitle.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { useRuntime } from '../../../shared/hooks/useRuntime.js';
import { BackupRows } from '../../backup/components/BackupRows.jsx';
import { BackupSheet } from '../../backup/components/BackupSheet.jsx';
import { useBackupFlow } from '../../backup/hooks/useBackupFlow.js';
import { AlertStatusCard } from '../components/AlertStatusCard.jsx';
import { DefaultRows } from '../components/DefaultRows.jsx';
import { DisplayRows } from '../components/DisplayRows.jsx';
import { NotificationRows } from '../components/NotificationRows.jsx';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion } = useRuntime().services;
  const backupFlow = useBackupFlow();
  return (
    <Screen sheet={backupFlow.step && <BackupSheet key={backupFlow.step.name} flow={backupFlow} />}>
      <ScreenHeader title={t('settings.title')} />
      <ScreenBody>
        <AlertStatusCard />
        <SectionTitle>{t('settings.sections.notifications')}</SectionTitle>
        <NotificationRows />
        <SectionTitle>{t('settings.sections.defaults')}</SectionTitle>
        <DefaultRows />
        <SectionTitle>{t('settings.sections.display')}</SectionTitle>
        <DisplayRows />
        <SectionTitle>{t('backup.title')}</SectionTitle>
        <BackupRows flow={backupFlow} />
        <Typography variant="caption" color="foreground-muted" isCentered className="pt-5">
          {t('settings.version', { version: appVersion })}
        </Typography>
      </ScreenBody>
    </Screen>
  );
}
