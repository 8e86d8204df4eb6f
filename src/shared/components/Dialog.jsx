import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useBackButton } from '../hooks/useBackButton.js';
import { FADE_IN } from '../styles/motion.js';
import { Button } from './Button.jsx';
import { Mascot } from './Mascot.jsx';
import { Scrim } from './Scrim.jsx';
import { Typography } from './Typography.jsx';

/** Asks before a destructive action. `onAnswer` receives whether the user confirmed. */
export function Dialog({ title, message, confirmLabel, cancelLabel, onAnswer }) {
  const { t } = useTranslation();
  const cancelDialog = () => onAnswer(false);
  useBackButton(true, cancelDialog);
  useAnnouncement(title);

  return (
    <Animated.View entering={FADE_IN} style={StyleSheet.absoluteFill}>
      <View
        role="alertdialog"
        accessibilityViewIsModal
        onAccessibilityEscape={cancelDialog}
        className="flex-1 justify-center px-7 py-16"
      >
        <Scrim onPress={cancelDialog} />
        <ScrollView
          bounces={false}
          className="grow-0 rounded-sheet bg-surface"
          contentContainerClassName="items-center gap-1 p-5"
        >
          <Mascot pose="worried" size="small" />
          <Typography role="heading" weight="bold" isCentered>
            {title}
          </Typography>
          <Typography variant="label" color="foreground-muted" isCentered>
            {message}
          </Typography>
          <View className="flex-row flex-wrap gap-2 self-stretch pt-4">
            <Button
              variant="destructive"
              label={confirmLabel}
              onPress={() => onAnswer(true)}
              className="min-w-24 grow"
            />
            <Button
              variant="outlined"
              label={cancelLabel ?? t('common.cancel')}
              onPress={cancelDialog}
              className="min-w-24 grow"
            />
          </View>
        </ScrollView>
      </View>
    </Animated.View>
  );
}
