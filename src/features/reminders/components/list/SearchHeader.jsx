import { useIsFocused } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../../shared/components/IconButton.jsx';
import { SearchField } from '../../../../shared/components/SearchField.jsx';
import { useBackButton } from '../../../../shared/hooks/useBackButton.js';

export function SearchHeader({ query, onChangeQuery, onClose }) {
  const { t } = useTranslation();
  useBackButton(useIsFocused(), onClose);
  return (
    <View className="flex-row items-center py-2 pe-gutter ps-1.5">
      <IconButton icon={ChevronRight} label={t('reminders.list.closeSearch')} onPress={onClose} />
      <View className="flex-1">
        <SearchField
          autoFocus
          label={t('reminders.list.searchField')}
          value={query}
          onChangeText={onChangeQuery}
        />
      </View>
    </View>
  );
}
