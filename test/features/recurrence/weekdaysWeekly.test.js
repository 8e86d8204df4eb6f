import { buildReminder, listJalaliDates } from '../../support/builders.js';

function listDates(startDate) {
  const repeat = { kind: 'weekdaysWeekly', interval: 3, weekdays: [4, 0] };
  return listJalaliDates(buildReminder({ jalaliStartAt: `${startDate} 12:30`, repeat }), {
    maxCount: 3,
  });
}

test('lists the chosen weekdays in order, whatever their stored order', () => {
  expect(listDates('1405/10/19')).toEqual(['1405/10/19', '1405/10/23', '1405/11/10']);
});

test('omits the weekdays before a midweek start', () => {
  expect(listDates('1405/10/21')).toEqual(['1405/10/23', '1405/11/10', '1405/11/14']);
});

test('counts a Friday start as the end of week one', () => {
  expect(listDates('1405/10/25')).toEqual(['1405/11/10', '1405/11/14', '1405/12/01']);
});
