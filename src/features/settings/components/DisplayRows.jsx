import Hash from 'lucide-react-native/icons/hash';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../shared/components/Row.jsx';
import { RowGroup } from '../../../shared/components/RowGroup.jsx';
import { SegmentedControl } from '../../../shared/components/SegmentedControl.jsx';
import { useSettings } from '../../../shared/hooks/useSettings.js';
import { getTranslator } from '../../../shared/i18n/i18n.js';
import { COLOR_SCHEMES, DIGIT_STYLES } from '../../../shared/lib/settingsSchema.js';
import { useSettingsUpdater } from '../hooks/useSettingsUpdater.js';

export function DisplayRows() {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useSettingsUpdater();
  return (
    <RowGroup>
      <Row icon={Hash} title={t('settings.digitStyle')}>
        <SegmentedControl
          options={DIGIT_STYLES}
          value={settings.digitStyle}
          getText={(digitStyle) => getTranslator(digitStyle)('settings.digitSample')}
          getLabel={(digitStyle) => t(`settings.digitStyles.${digitStyle}`)}
          onChange={(digitStyle) => updateSettings({ digitStyle })}
        />
      </Row>
      <Row icon={Moon} title={t('settings.colorScheme')}>
        <SegmentedControl
          options={COLOR_SCHEMES}
          value={settings.colorScheme}
          getText={(colorScheme) => t(`settings.colorSchemes.${colorScheme}`)}
          onChange={(colorScheme) => updateSettings({ colorScheme })}
        />
      </Row>
    </RowGroup>
  );
}
