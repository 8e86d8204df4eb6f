import { useSettings } from '../../../shared/hooks/useSettings.js';
import { MelodyPicker } from '../../melodies/components/MelodyPicker.jsx';
import { useSettingsUpdater } from '../hooks/useSettingsUpdater.js';

export function DefaultMelodyScreen() {
  const settings = useSettings();
  const updateSettings = useSettingsUpdater();
  return (
    <MelodyPicker
      melodyId={settings.defaultMelodyId}
      onChange={(defaultMelodyId) => updateSettings({ defaultMelodyId })}
    />
  );
}
