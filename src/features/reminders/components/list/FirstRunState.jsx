import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../shared/components/Button.jsx';
import { EmptyState } from '../../../../shared/components/EmptyState.jsx';
import { ScreenBody } from '../../../../shared/components/ScreenBody.jsx';
import { SleepingMascot } from '../../../../shared/components/SleepingMascot.jsx';
import { ROUTES } from '../../../../shared/lib/routes.js';

export function FirstRunState({ onAdd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenBody>
      <EmptyState
        illustration={<SleepingMascot />}
        title={t('reminders.list.empty.all.title')}
        message={t('reminders.list.empty.all.message')}
      >
        <Button icon={Plus} label={t('reminders.quick.addTitle')} onPress={onAdd} />
        <Button
          variant="outlined"
          label={t('help.title')}
          onPress={() => navigation.navigate(ROUTES.help)}
        />
      </EmptyState>
    </ScreenBody>
  );
}
