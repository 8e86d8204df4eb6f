import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../shared/components/Badge.jsx';
import { CheckMark } from '../../../shared/components/CheckMark.jsx';
import { Icon } from '../../../shared/components/Icon.jsx';
import { Touchable } from '../../../shared/components/Touchable.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { joinClauses } from '../../../shared/i18n/formatters.js';

export function MelodyRow({ melody, isDefault, isPlaying, isChecked, onTogglePreview, onSelect }) {
  const { t } = useTranslation();
  const description = t(`melodies.descriptions.${melody.id}`);
  return (
    <View className="flex-row">
      <Touchable
        label={t(isPlaying ? 'melodies.stop' : 'melodies.play', { name: melody.nameFa })}
        onPress={onTogglePreview}
        className="flex-1 flex-row items-center gap-3 py-3"
      >
        <Badge className={isPlaying ? 'bg-primary' : 'bg-surface-muted'}>
          <Icon
            glyph={isPlaying ? Pause : Play}
            size="small"
            color={isPlaying ? 'on-primary' : 'foreground'}
          />
        </Badge>
        <View className="flex-1">
          <Typography weight="medium">{melody.nameFa}</Typography>
          <Typography variant="caption" color="foreground-muted">
            {joinClauses([description, isDefault && t('melodies.default')], t)}
          </Typography>
        </View>
      </Touchable>
      <Touchable
        role="radio"
        label={melody.nameFa}
        aria-checked={isChecked}
        onPress={onSelect}
        className="w-16 items-end justify-center"
      >
        <CheckMark isChecked={isChecked} />
      </Touchable>
    </View>
  );
}
