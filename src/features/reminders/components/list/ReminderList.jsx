import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRadioGroup } from '../../../../shared/components/ChipRadioGroup.jsx';
import { EmptyState } from '../../../../shared/components/EmptyState.jsx';
import { Mascot } from '../../../../shared/components/Mascot.jsx';
import { ScreenList } from '../../../../shared/components/ScreenList.jsx';
import { SectionTitle } from '../../../../shared/components/SectionTitle.jsx';
import { useNow } from '../../../../shared/hooks/useNow.js';
import { useListItems } from '../../hooks/useListItems.js';
import { FILTERS } from '../../lib/listItems.js';
import { listOverdueReminders } from '../../lib/overdueReminders.js';
import { FadingCell } from './FadingCell.jsx';
import { FinishedToggle } from './FinishedToggle.jsx';
import { Headline } from './Headline.jsx';
import { OverdueSection } from './OverdueSection.jsx';
import { PermissionNotice } from './PermissionNotice.jsx';
import { ReminderRow } from './ReminderRow.jsx';

/** `query` is null unless the user is searching. */
export function ReminderList({ reminders, query, filter, onChangeFilter, actions }) {
  const { t } = useTranslation();
  const now = useNow();
  const [isFinishedExpanded, setIsFinishedExpanded] = useState(false);
  const isSearching = query !== null;
  const overdueReminders = useMemo(() => listOverdueReminders(reminders, now), [reminders, now]);
  const items = useListItems(reminders, { query, filter, isFinishedExpanded });

  const renderItem = useCallback(
    ({ item }) => {
      if (item.type === 'row') {
        return (
          <ReminderRow reminder={item.reminder} snoozeTime={item.snoozeTime} actions={actions} />
        );
      }
      if (item.type === 'section') {
        return <SectionTitle>{t(`reminders.list.sections.${item.name}`)}</SectionTitle>;
      }
      return (
        <FinishedToggle
          finishedCount={item.finishedCount}
          isExpanded={item.isExpanded}
          onChange={setIsFinishedExpanded}
        />
      );
    },
    [actions, t],
  );

  const searchKind = filter === 'all' ? 'search' : 'filteredSearch';
  const emptyKind = query ? searchKind : filter;
  return (
    <ScreenList
      hasAddButton
      data={items}
      scrollResetKey={query}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      CellRendererComponent={FadingCell}
      ListHeaderComponent={
        <>
          {!isSearching && <PermissionNotice />}
          {!isSearching && (
            <Headline reminders={reminders} overdueCount={overdueReminders.length} />
          )}
          <ChipRadioGroup
            options={FILTERS}
            value={filter}
            getLabel={(option) => t(`reminders.list.filters.${option}`)}
            onChange={onChangeFilter}
            className="-mb-1 pt-2"
          />
          {!isSearching && (
            <OverdueSection overdueReminders={overdueReminders} onOpen={actions.openDetail} />
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          illustration={<Mascot pose={query ? 'worried' : 'asleep'} />}
          title={t(`reminders.list.empty.${emptyKind}.title`)}
          message={t(`reminders.list.empty.${emptyKind}.message`)}
        />
      }
    />
  );
}
