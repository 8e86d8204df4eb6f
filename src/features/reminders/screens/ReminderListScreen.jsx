import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AddButton } from '../../../shared/components/AddButton.jsx';
import { Screen } from '../../../shared/components/Screen.jsx';
import { ROUTES } from '../../../shared/lib/routes.js';
import { FirstRunState } from '../components/list/FirstRunState.jsx';
import { ReminderList } from '../components/list/ReminderList.jsx';
import { SearchHeader } from '../components/list/SearchHeader.jsx';
import { TodayHeader } from '../components/list/TodayHeader.jsx';
import { QuickSheet } from '../components/quick/QuickSheet.jsx';
import { useReminderActions } from '../hooks/useReminderActions.js';
import { useReminders } from '../hooks/useReminders.js';

export function ReminderListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reminders = useReminders();
  const [filter, setFilter] = useState('all');
  // Each is null while its part of the screen is closed.
  const [query, setQuery] = useState(null);
  const [sheetProps, setSheetProps] = useState(null);
  const openQuickEdit = useCallback((reminder) => {
    // A sheet does not avoid a keyboard that the search field has already opened.
    Keyboard.dismiss();
    setSheetProps({ reminder });
  }, []);
  const actions = useReminderActions(openQuickEdit);

  // Both reset the filter, which could otherwise hide the new reminder.
  function openQuickAdd() {
    setFilter('all');
    setSheetProps({});
  }

  function openBlankEditor() {
    setFilter('all');
    navigation.navigate(ROUTES.reminderEditor);
  }

  return (
    <Screen
      sheet={sheetProps && <QuickSheet {...sheetProps} onClosed={() => setSheetProps(null)} />}
    >
      {query === null ? (
        <TodayHeader onSearch={() => setQuery('')} />
      ) : (
        <SearchHeader query={query} onChangeQuery={setQuery} onClose={() => setQuery(null)} />
      )}
      {reminders.length === 0 && query === null ? (
        <FirstRunState onAdd={openQuickAdd} />
      ) : (
        <ReminderList
          reminders={reminders}
          query={query}
          filter={filter}
          onChangeFilter={setFilter}
          actions={actions}
        />
      )}
      {reminders.length > 0 && query === null && (
        <AddButton
          label={t('reminders.actions.add')}
          longPressLabel={t('reminders.editor.addTitle')}
          onPress={openQuickAdd}
          onLongPress={openBlankEditor}
        />
      )}
    </Screen>
  );
}
