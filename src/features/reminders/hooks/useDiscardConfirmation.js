import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../shared/hooks/useConfirmation.js';

/** Returns a function that resolves to whether the user agrees to leave a changed form. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('reminders.discardDialog.title'),
      message: t('reminders.discardDialog.message'),
      confirmLabel: t('reminders.discardDialog.confirm'),
      cancelLabel: t('reminders.discardDialog.cancel'),
    });
}
