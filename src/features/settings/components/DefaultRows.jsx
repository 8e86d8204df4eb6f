import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Music from 'lucide-react-native/icons/music';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpandableRow } from '../../../shared/components/ExpandableRow.jsx';
import { PressableRow } from '../../../shared/components/PressableRow.jsx';
import { RowGroup } from '../../../shared/components/RowGroup.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { TimeWheels } from '../../../shared/components/wheel/TimeWheels.jsx';
import { WheelFrame } from '../../../shared/components/wheel/WheelFrame.jsx';
import { useSettings } from '../../../shared/hooks/useSettings.js';
import { formatTimeOfDay } from '../../../shared/i18n/formatters.js';
import { ROUTES } from '../../../shared/lib/routes.js';
import { getDefaultTimeOfDay } from '../../../shared/lib/settingsSchema.js';
import { resolveMelody } from '../../melodies/lib/melodies.js';
import { useSettingsUpdater } from '../hooks/useSettingsUpdater.js';

export function DefaultRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useSettingsUpdater();
  const [isTimeExpanded, setIsTimeExpanded] = useState(false);
  const defaultTime = getDefaultTimeOfDay(settings);

  return (
    <RowGroup>
      <PressableRow
        icon={Music}
        title={t('melodies.title')}
        value={resolveMelody(settings.defaultMelodyId, settings).nameFa}
        onPress={() => navigation.navigate(ROUTES.defaultMelody)}
      />
      <ExpandableRow
        icon={Clock}
        title={t('settings.defaultTime')}
        value={formatTimeOfDay(defaultTime, t)}
        isExpanded={isTimeExpanded}
        onToggle={() => setIsTimeExpanded(!isTimeExpanded)}
      >
        <Typography variant="caption" color="foreground-muted">
          {t('settings.defaultTimeHint')}
        </Typography>
        <WheelFrame>
          <TimeWheels
            value={defaultTime}
            onChange={({ hour, minute }) =>
              updateSettings({ defaultHour: hour, defaultMinute: minute })
            }
          />
        </WheelFrame>
      </ExpandableRow>
    </RowGroup>
  );
}
