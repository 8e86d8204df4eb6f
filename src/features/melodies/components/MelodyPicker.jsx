import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '../../../shared/components/IconLabel.jsx';
import { RowGroup } from '../../../shared/components/RowGroup.jsx';
import { Screen } from '../../../shared/components/Screen.jsx';
import { ScreenBody } from '../../../shared/components/ScreenBody.jsx';
import { ScreenHeader } from '../../../shared/components/ScreenHeader.jsx';
import { useSettings } from '../../../shared/hooks/useSettings.js';
import { useMelodyPreview } from '../hooks/useMelodyPreview.js';
import { MELODIES, resolveMelody } from '../lib/melodies.js';
import { MelodyRow } from './MelodyRow.jsx';

/** A whole screen, which the editor and the settings each give their own `melodyId`. */
export function MelodyPicker({ melodyId, onChange }) {
  const { t } = useTranslation();
  const settings = useSettings();
  const { playingMelodyId, playPreview, stopPreview } = useMelodyPreview();
  const selectedMelody = resolveMelody(melodyId, settings);

  return (
    <Screen>
      <ScreenHeader title={t('melodies.title')} />
      <ScreenBody>
        <RowGroup>
          {MELODIES.map((melody) => {
            const isPlaying = melody.id === playingMelodyId;
            return (
              <MelodyRow
                key={melody.id}
                melody={melody}
                isDefault={melody.id === settings.defaultMelodyId}
                isPlaying={isPlaying}
                isChecked={melody === selectedMelody}
                onTogglePreview={isPlaying ? stopPreview : () => playPreview(melody.id)}
                onSelect={() => onChange(melody.id)}
              />
            );
          })}
        </RowGroup>
        <IconLabel icon={Info} className="px-1 pt-3">
          {t('melodies.hint')}
        </IconLabel>
      </ScreenBody>
    </Screen>
  );
}
