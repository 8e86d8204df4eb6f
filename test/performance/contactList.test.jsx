import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.jsx';
import { fillNewEditor, pressControl, typeText } from '../support/userActions.js';
import { generateContacts } from './generateData.js';

// Two screenfuls: the test viewport shows 11 rows.
const MAX_MOUNTED_ROW_COUNT = 22;

beforeEach(async () => {
  await renderApp({ contacts: generateContacts(5000) });
  await fillNewEditor();
  await pressControl('افزودن مخاطب');
});

test('5,000 contacts mount only the rows near the viewport', () => {
  expect(screen.getAllByRole('checkbox').length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('a search with thousands of matches mounts only the rows near the viewport', async () => {
  await typeText('جست‌وجوی نام یا شماره', '۰۹');

  expect(screen.getAllByRole('checkbox').length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});
