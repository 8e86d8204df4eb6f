import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button.jsx';
import { Card } from '../../../shared/components/Card.jsx';
import { FieldError } from '../../../shared/components/FieldError.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';

export function BackupFailure({ error, onClose }) {
  const { t } = useTranslation();
  const field = error.values.field && t(`backup.fields.${error.values.field}`);
  return (
    <>
      <Card variant="primary" className="px-4 py-3">
        <FieldError message={t(`backup.errors.${error.code}`, { ...error.values, field })} />
      </Card>
      <Typography variant="label" color="foreground-muted" className="p-1">
        {t('backup.errors.unchanged')}
      </Typography>
      <Button variant="outlined" label={t('backup.errors.dismiss')} onPress={onClose} />
    </>
  );
}
