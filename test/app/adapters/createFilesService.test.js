import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { createFilesService } from '../../../src/app/adapters/createFilesService.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('react-native', () => ({ Platform: {} }));

const ASSET = { name: 'backup.json', size: 120, uri: 'content://downloads/7' };
const FILE_SYSTEM_SIZE = 340;

const files = createFilesService();
const readFile = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
  File.mockImplementation((uri) => ({ size: FILE_SYSTEM_SIZE, text: () => readFile(uri) }));
});

test('offers files of every MIME type', async () => {
  await files.pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
});

test.each([
  ['android', false],
  ['ios', true],
])('on %s, copyToCacheDirectory is %s', async (platform, copyToCacheDirectory) => {
  Platform.OS = platform;

  await files.pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ copyToCacheDirectory }));
});

test('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test('returns the name and size without reading the file', async () => {
  expect(await files.pickFile()).toMatchObject({ name: 'backup.json', byteCount: 120 });
  expect(readFile).not.toHaveBeenCalled();
});

test('queries the file system when the picker reports no size', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...ASSET, size: null }] });

  expect(await files.pickFile()).toMatchObject({ byteCount: FILE_SYSTEM_SIZE });
});

test('readText returns the content of the picked URI', async () => {
  readFile.mockResolvedValue('{"version":1}');
  const pickedFile = await files.pickFile();

  expect(await pickedFile.readText()).toBe('{"version":1}');
  expect(readFile).toHaveBeenCalledWith(ASSET.uri);
});
