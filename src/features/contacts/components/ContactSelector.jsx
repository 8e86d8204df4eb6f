import Users from 'lucide-react-native/icons/users';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button.jsx';
import { EmptyState } from '../../../shared/components/EmptyState.jsx';
import { Mascot } from '../../../shared/components/Mascot.jsx';
import { ScreenFooter } from '../../../shared/components/ScreenFooter.jsx';
import { ScreenList } from '../../../shared/components/ScreenList.jsx';
import { SearchField } from '../../../shared/components/SearchField.jsx';
import { WarningNotice } from '../../../shared/components/WarningNotice.jsx';
import { indexById, toggleItem } from '../../../shared/lib/collections.js';
import { searchContacts } from '../lib/searchContacts.js';
import { ContactRow } from './ContactRow.jsx';

/** `onSubmit` receives the picked contacts, in the order of picking. */
export function ContactSelector({ contacts, isLimited, onExtendAccess, onSubmit }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState([]);
  const contactsById = useMemo(() => indexById(contacts), [contacts]);
  const matches = useMemo(() => searchContacts(contacts, query), [contacts, query]);
  const toggleContact = useCallback((id) => setSelectedIds((ids) => toggleItem(ids, id)), []);
  const selectedContacts = selectedIds.map((id) => contactsById.get(id)).filter(Boolean);
  const total = selectedContacts.length;
  const emptyKind = contacts.length === 0 ? 'empty' : 'noMatch';

  return (
    <>
      <View className="px-gutter pb-3">
        {isLimited && (
          <WarningNotice
            icon={Users}
            message={t('contacts.limited.message')}
            actionLabel={t('contacts.limited.action')}
            onAction={onExtendAccess}
          />
        )}
        <SearchField label={t('contacts.search')} value={query} onChangeText={setQuery} />
      </View>
      <ScreenList
        data={matches}
        scrollResetKey={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ContactRow
            contact={item}
            isChecked={selectedIds.includes(item.id)}
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            onToggle={toggleContact}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration={<Mascot pose="worried" />}
            title={t(`contacts.${emptyKind}.title`)}
            message={t(`contacts.${emptyKind}.message`)}
          />
        }
      />
      <ScreenFooter>
        <Button
          label={t(total > 0 ? 'contacts.addSelected' : 'contacts.selectPrompt', { total })}
          isDisabled={total === 0}
          onPress={() => onSubmit(selectedContacts)}
          className="flex-1"
        />
      </ScreenFooter>
    </>
  );
}
