import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../../shared/components/IconButton.jsx';
import { Typography } from '../../../../shared/components/Typography.jsx';
import { useIsCompactWidth } from '../../../../shared/hooks/useIsCompactWidth.js';
import { useNow } from '../../../../shared/hooks/useNow.js';
import { formatDay } from '../../../../shared/i18n/formatters.js';
import { getDayNumber } from '../../../../shared/lib/localDateTime.js';
import { ROUTES } from '../../../../shared/lib/routes.js';

const LINKS = [
  { route: ROUTES.calendar, icon: CalendarDays, labelKey: 'calendar.title' },
  { route: ROUTES.help, icon: CircleQuestionMark, labelKey: 'help.title' },
  { route: ROUTES.settings, icon: Settings, labelKey: 'settings.title' },
];

export function TodayHeader({ onSearch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompactWidth = useIsCompactWidth();
  const todayNumber = getDayNumber(useNow().localDateTime);
  return (
    <View className="flex-row items-center py-2 pe-2 ps-gutter">
      <View accessible role="heading" className="flex-1">
        <Typography variant="caption" color="foreground-muted">
          {formatDay(todayNumber, t, 'weekday')}
        </Typography>
        <Typography variant="heading" weight="bold" numberOfLines={1} adjustsFontSizeToFit>
          {formatDay(todayNumber, t, isCompactWidth ? 'dayMonth' : 'dayMonthYear')}
        </Typography>
      </View>
      <IconButton icon={Search} label={t('reminders.list.search')} onPress={onSearch} />
      {LINKS.map(({ route, icon, labelKey }) => (
        <IconButton
          key={route}
          icon={icon}
          label={t(labelKey)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </View>
  );
}
