import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton.jsx';
import { Typography } from './Typography.jsx';

export function ScreenHeader({ title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center py-2 pe-gutter ps-1.5">
      <IconButton
        icon={ChevronRight}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <Typography role="heading" weight="bold" className="flex-1">
        {title}
      </Typography>
      {children}
    </View>
  );
}
