import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

/** The dimmed area behind a sheet or dialog. */
export function Scrim({ onPress }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('common.close')}
      onPress={onPress}
      className="absolute inset-0 bg-scrim"
    />
  );
}
