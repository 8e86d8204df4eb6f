import { formatCompactDateTime } from '../../src/shared/i18n/formatters.js';
import { getTranslator } from '../../src/shared/i18n/i18n.js';
import { convertToLocalDateTime } from '../../src/shared/lib/instant.js';

export function formatInstant(instant) {
  return formatCompactDateTime(convertToLocalDateTime(instant), getTranslator('fa'));
}
