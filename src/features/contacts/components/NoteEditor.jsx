import AtSign from 'lucide-react-native/icons/at-sign';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card.jsx';
import { Chip } from '../../../shared/components/Chip.jsx';
import { ChipRow } from '../../../shared/components/ChipRow.jsx';
import { Input } from '../../../shared/components/Input.jsx';
import { isolateUserText } from '../../../shared/lib/text.js';
import { listMentionedTags } from '../lib/noteChips.js';
import { removeContactChips } from '../lib/noteEditing.js';

/** The chips sit beneath the input, because styled spans inside one move the cursor on iOS. */
export function NoteEditor({ note, contactTags, onChange, onCursorChange, onAddContact }) {
  const { t } = useTranslation();
  return (
    <Card className="px-4 pb-2">
      <Input
        multiline
        textAlignVertical="top"
        label={t('contacts.note')}
        placeholder={t('contacts.notePlaceholder')}
        value={note}
        onChangeText={(text) => onChange({ note: text })}
        onSelectionChange={({ nativeEvent }) => onCursorChange(nativeEvent.selection.end)}
        className="max-h-56 min-h-20 px-0 pb-1 pt-3"
      />
      <ChipRow>
        {listMentionedTags(note, contactTags).map((tag) => (
          <Chip
            key={tag.id}
            variant="secondarySoft"
            text={isolateUserText(tag.displayName)}
            label={t('contacts.remove', { name: tag.displayName })}
            trailingIcon={X}
            onPress={() => onChange(removeContactChips({ note, contactTags }, tag))}
          />
        ))}
        <Chip icon={AtSign} text={t('contacts.add')} onPress={onAddContact} />
      </ChipRow>
    </Card>
  );
}
