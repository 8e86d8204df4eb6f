import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';
import { Chip } from '../../../../shared/components/Chip.jsx';
import { ChipRow } from '../../../../shared/components/ChipRow.jsx';
import { useActionRunner } from '../../../../shared/hooks/useActionRunner.js';
import { useRuntime } from '../../../../shared/hooks/useRuntime.js';
import { useSettings } from '../../../../shared/hooks/useSettings.js';
import { useSnackbar } from '../../../../shared/hooks/useSnackbar.js';
import { readClock } from '../../../../shared/lib/clock.js';
import { convertToLocalDateTime } from '../../../../shared/lib/instant.js';
import { FADE_IN } from '../../../../shared/styles/motion.js';
import { describeScheduledAlert } from '../../lib/reminderLabels.js';
import { SNOOZE_CHOICES } from '../../lib/snoozeChoices.js';

export function SnoozeChoices({ reminderId }) {
  const { t } = useTranslation();
  const { services, reminderStore } = useRuntime();
  const settings = useSettings();
  const runAction = useActionRunner();
  const { showSnackbar } = useSnackbar();

  async function applyChoice(choice) {
    const now = readClock(services.clock);
    const snoozedUntil = SNOOZE_CHOICES[choice](now, settings);
    await reminderStore.getState().snoozeReminder(reminderId, snoozedUntil);
    showSnackbar(
      describeScheduledAlert(convertToLocalDateTime(snoozedUntil), now.localDateTime, t),
    );
  }

  return (
    <Animated.View entering={FADE_IN}>
      <ChipRow>
        {Object.keys(SNOOZE_CHOICES).map((choice) => (
          <Chip
            key={choice}
            variant="surface"
            text={t(`reminders.overdue.snoozeChoices.${choice}`)}
            onPress={() => runAction('snoozeReminder', () => applyChoice(choice))}
          />
        ))}
      </ChipRow>
    </Animated.View>
  );
}
