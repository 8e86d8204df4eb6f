import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../shared/components/Button.jsx';
import { ScreenFooter } from '../../../../shared/components/ScreenFooter.jsx';

export function DetailFooter({ reminder, actions }) {
  const { t } = useTranslation();
  return (
    <ScreenFooter>
      <Button
        icon={Pencil}
        label={t('reminders.actions.edit')}
        onPress={() => actions.openEditor(reminder)}
        className="grow-[5]"
      />
      <Button
        variant="outlined"
        icon={Share2}
        label={t('reminders.actions.share')}
        onPress={() => actions.shareReminder(reminder)}
        className="grow"
      />
      <Button
        variant="destructiveOutlined"
        icon={Trash}
        label={t('reminders.actions.delete')}
        onPress={() => actions.confirmDeletion(reminder)}
        className="grow"
      />
    </ScreenFooter>
  );
}
