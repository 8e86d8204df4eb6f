import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button.jsx';
import { Row } from '../../../shared/components/Row.jsx';
import { RowGroup } from '../../../shared/components/RowGroup.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { formatNumber } from '../../../shared/i18n/formatters.js';

const ICON_BY_GROUP = { added: Plus, updated: RefreshCw, unchanged: Check };

function getNoticeName({ added, updated, shouldRestoreSettings }) {
  if (shouldRestoreSettings) return 'restoresSettings';
  return added.length + updated.length > 0 ? 'keepsReminders' : 'nothingNew';
}

export function RestorePreview({ plan, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const noticeName = getNoticeName(plan);
  return (
    <>
      <RowGroup>
        {Object.entries(ICON_BY_GROUP).map(([group, icon]) => (
          <Row
            key={group}
            icon={icon}
            title={t(`backup.preview.${group}`)}
            value={
              plan[group].length > 0
                ? formatNumber(plan[group].length, t)
                : t('backup.preview.none')
            }
          />
        ))}
      </RowGroup>
      <Typography variant="label" color="foreground-muted" className="p-1">
        {t(`backup.preview.${noticeName}`)}
      </Typography>
      {noticeName !== 'nothingNew' && (
        <Button label={t('backup.preview.confirm')} onPress={onConfirm} />
      )}
      <Button variant="outlined" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
