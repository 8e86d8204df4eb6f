import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button.jsx';
import { EmptyState } from '../../../shared/components/EmptyState.jsx';
import { Mascot } from '../../../shared/components/Mascot.jsx';
import { Screen } from '../../../shared/components/Screen.jsx';
import { ScreenBody } from '../../../shared/components/ScreenBody.jsx';
import { ScreenHeader } from '../../../shared/components/ScreenHeader.jsx';
import { useActionRunner } from '../../../shared/hooks/useActionRunner.js';
import { useRuntime } from '../../../shared/hooks/useRuntime.js';
import { useSystemSettings } from '../../../shared/hooks/useSystemSettings.js';
import { useDeviceContacts } from '../hooks/useDeviceContacts.js';
import { ContactListSkeleton } from './ContactListSkeleton.jsx';
import { ContactSelector } from './ContactSelector.jsx';

/** A whole screen. It passes the picked device contacts to `onSubmit`, then goes back. */
export function ContactTagger({ onSubmit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { services } = useRuntime();
  const runAction = useActionRunner();
  const openSystemSettings = useSystemSettings();
  const { status, contacts, isLimited, reloadContacts } = useDeviceContacts();

  async function extendAccess() {
    await runAction('presentAccessPicker', services.contacts.presentAccessPicker);
    await reloadContacts();
  }

  function submitContacts(selectedContacts) {
    // A second tap can arrive while the screen is animating out.
    if (!navigation.isFocused()) return;
    onSubmit(selectedContacts);
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t('contacts.add')} />
      {status === 'loading' && <ContactListSkeleton />}
      {status === 'ready' && (
        <ContactSelector
          contacts={contacts}
          isLimited={isLimited}
          onExtendAccess={extendAccess}
          onSubmit={submitContacts}
        />
      )}
      {(status === 'denied' || status === 'failed') && (
        <ScreenBody>
          <EmptyState
            illustration={<Mascot pose="worried" size="large" />}
            title={t(`contacts.${status}.title`)}
            message={t(`contacts.${status}.message`)}
          >
            {status === 'denied' ? (
              <Button
                label={t('common.openSystemSettings')}
                onPress={() => openSystemSettings('app')}
              />
            ) : (
              <Button label={t('common.retry')} onPress={reloadContacts} />
            )}
            <Button
              variant="outlined"
              label={t('contacts.returnToNote')}
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        </ScreenBody>
      )}
    </Screen>
  );
}
