import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/components/Button.jsx';
import { EmptyState } from '../../shared/components/EmptyState.jsx';
import { Mascot } from '../../shared/components/Mascot.jsx';
import { Screen } from '../../shared/components/Screen.jsx';
import { ScreenBody } from '../../shared/components/ScreenBody.jsx';
import { useHiddenSplashScreen } from '../hooks/useHiddenSplashScreen.js';

/** `kind` is `renderError` or `databaseError`. */
export function ErrorScreen({ kind, onRetry }) {
  const { t } = useTranslation();
  useHiddenSplashScreen();
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          illustration={<Mascot pose="worried" size="large" />}
          title={t(`common.${kind}.title`)}
          message={t(`common.${kind}.message`)}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
