import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../../shared/components/Card.jsx';
import { Touchable } from '../../../../shared/components/Touchable.jsx';
import { ReminderSwitch } from '../ReminderSwitch.jsx';
import { ReminderRowText } from './ReminderRowText.jsx';
import { SwipeActions } from './SwipeActions.jsx';

/** `snoozeTime` is the local date-time of a pending snooze, or null. */
export const ReminderRow = memo(function ReminderRow({ reminder, snoozeTime, actions }) {
  const { t } = useTranslation();
  const handlers = {
    delete: actions.confirmDeletion,
    share: actions.shareReminder,
    edit: actions.editByMode,
  };
  const rowActions = Object.keys(handlers).map((name) => ({
    name,
    label: t(`reminders.actions.${name}`),
  }));
  const runRowAction = (name) => handlers[name](reminder);

  return (
    <View className="pb-2">
      <SwipeActions itemId={reminder.id} actions={rowActions} onAction={runRowAction}>
        <Card className="flex-row items-center pe-4">
          {/* Its text is its accessible name, and the swipe buttons are its custom actions. */}
          <Touchable
            accessibilityActions={rowActions}
            onAccessibilityAction={({ nativeEvent }) => runRowAction(nativeEvent.actionName)}
            onPress={() => actions.openDetail(reminder)}
            className="flex-1 px-4 py-3"
          >
            <ReminderRowText reminder={reminder} snoozeTime={snoozeTime} />
          </Touchable>
          {/* The key keeps a recycled row from animating its switch. */}
          <ReminderSwitch
            key={reminder.id}
            reminder={reminder}
            isSnoozed={snoozeTime !== null}
            onChange={actions.setEnabled}
          />
        </Card>
      </SwipeActions>
    </View>
  );
});
