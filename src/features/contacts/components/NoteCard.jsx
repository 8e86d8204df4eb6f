import { Card } from '../../../shared/components/Card.jsx';
import { NoteLine } from './NoteLine.jsx';

/** A saved note, with a tappable chip for each tagged contact. */
export function NoteCard({ note, contactTags, onPressTag }) {
  return (
    <Card className="px-4 py-3">
      {note
        .trim()
        .split(/\r?\n/)
        .map((line, index) => (
          <NoteLine key={index} line={line} contactTags={contactTags} onPressTag={onPressTag} />
        ))}
    </Card>
  );
}
