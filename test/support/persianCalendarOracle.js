const DAY_MS = 86_400_000;

const persianFormat = new Intl.DateTimeFormat('en-u-ca-persian', {
  timeZone: 'UTC',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
});

/** Describes each day between two Gregorian dates, from Node's calendars and none of the app's. */
export function listOracleDays(firstIsoDate, lastIsoDate) {
  const days = [];
  for (let time = Date.parse(firstIsoDate); time <= Date.parse(lastIsoDate); time += DAY_MS) {
    const date = new Date(time);
    const [month, day, year] = persianFormat.format(date).match(/\d+/g).map(Number);
    days.push({
      isoDate: date.toISOString().slice(0, 10),
      gregorian: {
        year: date.getUTCFullYear(),
        month: date.getUTCMonth() + 1,
        day: date.getUTCDate(),
      },
      jalali: { year, month, day },
      weekday: (date.getUTCDay() + 1) % 7,
    });
  }
  return days;
}
