import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionTitle } from '../../../../shared/components/SectionTitle.jsx';
import { TextButton } from '../../../../shared/components/TextButton.jsx';
import { useActionRunner } from '../../../../shared/hooks/useActionRunner.js';
import { useRuntime } from '../../../../shared/hooks/useRuntime.js';
import { OverdueCard } from './OverdueCard.jsx';

const COLLAPSED_CARD_COUNT = 2;
// The cards are not virtualized, so a long backlog opens one page at a time.
const PAGE_SIZE = 20;

export function OverdueSection({ overdueReminders, onOpen }) {
  const { t } = useTranslation();
  const { reminderStore } = useRuntime();
  const runAction = useActionRunner();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_CARD_COUNT);
  const nextPageSize = Math.min(PAGE_SIZE, overdueReminders.length - visibleCount);

  function acknowledgeItems(items) {
    const reminderIds = items.map(({ reminder }) => reminder.id);
    runAction('acknowledgeReminders', () =>
      reminderStore.getState().acknowledgeReminders(reminderIds),
    );
  }

  if (overdueReminders.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('reminders.overdue.title')}</SectionTitle>
      <View className="gap-2">
        {overdueReminders.slice(0, visibleCount).map((item) => (
          <OverdueCard
            key={item.reminder.id}
            reminder={item.reminder}
            dueAt={item.dueAt}
            onOpen={() => onOpen(item.reminder)}
            onDone={() => acknowledgeItems([item])}
          />
        ))}
      </View>
      {overdueReminders.length > COLLAPSED_CARD_COUNT && (
        <View className="-mb-2 flex-row flex-wrap justify-between gap-x-3 px-1">
          <TextButton
            color="foreground-muted"
            label={t(`reminders.overdue.${nextPageSize > 0 ? 'showMore' : 'showFewer'}`, {
              total: nextPageSize,
            })}
            onPress={() =>
              setVisibleCount(nextPageSize > 0 ? visibleCount + nextPageSize : COLLAPSED_CARD_COUNT)
            }
          />
          <TextButton
            label={t('reminders.overdue.clearAll')}
            onPress={() => acknowledgeItems(overdueReminders)}
          />
        </View>
      )}
    </>
  );
}
