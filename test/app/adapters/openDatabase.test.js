import { openDatabase } from '../../../src/app/adapters/openDatabase.js';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async (fileName) => ({ fileName }) }));

test('opens yadaneh.db, the file that holds the data of installed apps', async () => {
  expect(await openDatabase()).toEqual({ fileName: 'yadaneh.db' });
});
