import Share2 from 'lucide-react-native/icons/share-2';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button.jsx';
import { Card } from '../../../shared/components/Card.jsx';
import { IconLabel } from '../../../shared/components/IconLabel.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { useReminders } from '../../reminders/hooks/useReminders.js';

export function BackupNotice({ onConfirm }) {
  const { t } = useTranslation();
  const total = useReminders().length;
  return (
    <>
      <Typography color="foreground-muted">{t('backup.contents', { total })}</Typography>
      <Card variant="warning" className="my-2 px-4 py-3">
        <IconLabel icon={ShieldAlert} variant="label" color="warning">
          {t('backup.privacyNotice')}
        </IconLabel>
      </Card>
      <Button icon={Share2} label={t('backup.send')} onPress={onConfirm} />
    </>
  );
}
