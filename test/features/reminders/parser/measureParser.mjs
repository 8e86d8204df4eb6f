// Prints the median parse time of 100-character texts. Run it with `node --jitless`.
import { parseReminderText } from '../../../../src/features/reminders/lib/parser/parseReminderText.js';

const TEXT_LENGTH = 100;
const RUN_COUNT = 1000;
const OPTIONS = { now: '2027-01-08T14:20', defaultHour: 9, defaultMinute: 0 };
const TITLE = 'تماس با دفتر بیمه برای پیگیری پرونده و فرستادن مدارک ';
const SCHEDULE = 'از هفتهٔ بعد هر شنبه و چهارشنبه ساعت پنج و نیم عصر تا آخر اسفند ';
const TEXTS = {
  'plain title': TITLE.padEnd(TEXT_LENGTH, TITLE),
  'date and time': 'فردا ساعت ۵ '.padEnd(TEXT_LENGTH, TITLE),
  'repeat with a start and an end': SCHEDULE.padEnd(TEXT_LENGTH, TITLE),
  'only one-digit numbers': ''.padEnd(TEXT_LENGTH, '۱ '),
  'twelve ambiguous words': 'شب '.repeat(12).padEnd(TEXT_LENGTH, TITLE),
};

function measureMilliseconds(text) {
  const startTime = performance.now();
  parseReminderText(text, OPTIONS);
  return performance.now() - startTime;
}

for (const [name, text] of Object.entries(TEXTS)) {
  const durations = Array.from({ length: RUN_COUNT }, () => measureMilliseconds(text));
  durations.sort((first, second) => first - second);
  console.log(`${name}: ${durations[RUN_COUNT / 2].toFixed(2)} ms`);
}
