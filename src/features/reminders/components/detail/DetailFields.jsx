import { Row } from '../../../../shared/components/Row.jsx';
import { RowGroup } from '../../../../shared/components/RowGroup.jsx';
import { useFieldRows } from '../../hooks/useFieldRows.js';

export function DetailFields({ reminder }) {
  const rows = useFieldRows(reminder);
  return (
    <RowGroup>
      <Row {...rows.repeat} />
      {reminder.repeat && <Row {...rows.start} />}
      {reminder.repeat && <Row {...rows.end} />}
      {reminder.advanceMinutes.length > 0 && <Row {...rows.advance} />}
      <Row {...rows.melody} />
    </RowGroup>
  );
}
