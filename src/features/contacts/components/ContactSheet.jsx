import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/RowGroup.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { Sheet } from '../../../shared/components/sheet/Sheet.jsx';
import { isolateUserText } from '../../../shared/lib/text.js';
import { ContactActionRow } from './ContactActionRow.jsx';

/** Offers a call for each number, and an email for each address, that `tag` stores. */
export function ContactSheet({ tag, onClosed }) {
  const { t } = useTranslation();
  const sheetRef = useRef(null);
  const actions = [
    ...tag.phones.map((target) => ({ kind: 'call', target })),
    ...tag.emails.map((target) => ({ kind: 'email', target })),
  ];

  return (
    <Sheet ref={sheetRef} title={isolateUserText(tag.displayName)} onClosed={onClosed}>
      {actions.length === 0 ? (
        <Typography color="foreground-muted">{t('contacts.actions.none')}</Typography>
      ) : (
        <RowGroup>
          {actions.map((action, index) => (
            <ContactActionRow
              key={index}
              {...action}
              onOpened={() => sheetRef.current?.closeSheet()}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
