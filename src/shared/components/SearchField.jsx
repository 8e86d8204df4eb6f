import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon.jsx';
import { IconButton } from './IconButton.jsx';
import { TextField } from './TextField.jsx';

export function SearchField({ label, value, onChangeText, autoFocus }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon glyph={Search} color="foreground-muted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            size="small"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
