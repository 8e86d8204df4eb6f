import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../shared/components/Icon.jsx';
import { Touchable } from '../../../shared/components/Touchable.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { formatTime } from '../../../shared/i18n/formatters.js';
import { ROUTES } from '../../../shared/lib/routes.js';
import { isolateUserText } from '../../../shared/lib/text.js';
import { describeRepeatProgress } from '../../reminders/lib/reminderLabels.js';

export function AgendaRow({ reminder, occurrence }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate(ROUTES.reminderDetail, { reminderId: reminder.id })}
      className="min-h-16 flex-row items-center gap-3 py-2.5"
    >
      <Typography weight="bold" color="primary" className="min-w-target">
        {formatTime(occurrence, t)}
      </Typography>
      <View className="flex-1">
        <Typography weight="medium" numberOfLines={2}>
          {isolateUserText(reminder.title)}
        </Typography>
        {reminder.repeat && (
          <Typography variant="caption" color="foreground-muted">
            {describeRepeatProgress(reminder, occurrence, t)}
          </Typography>
        )}
      </View>
      <Icon glyph={ChevronLeft} size="small" color="foreground-muted" />
    </Touchable>
  );
}
