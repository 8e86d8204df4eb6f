import { File } from 'expo-file-system';
import Share from 'react-native-share';
import { createSharingService } from '../../../src/app/adapters/createSharingService.js';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const BACKUP_FILE = { fileName: 'backup.json', mimeType: 'application/json', text: '{}' };
const CANCELLED_RESULT = { success: false, dismissedAction: true, message: 'CANCELED' };

const sharing = createSharingService();
const writeFile = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  Share.open.mockResolvedValue({ success: true, message: 'OK' });
  File.mockImplementation((directory, fileName) => {
    const uri = `${directory}/${fileName}`;
    return { uri, write: (text) => writeFile(uri, text) };
  });
});

describe('shareText', () => {
  test('opens the share sheet with the text', async () => {
    expect(await sharing.shareText('دارو')).toBe(true);
    expect(Share.open).toHaveBeenCalledWith({ message: 'دارو', failOnCancel: false });
  });

  test('returns false when the user cancels', async () => {
    Share.open.mockResolvedValue(CANCELLED_RESULT);

    expect(await sharing.shareText('دارو')).toBe(false);
  });

  test('rejects when the share sheet fails', async () => {
    Share.open.mockRejectedValue(new Error('not_available'));

    await expect(sharing.shareText('دارو')).rejects.toThrow('not_available');
  });
});

describe('shareFile', () => {
  test('writes the text to the cache directory', async () => {
    await sharing.shareFile(BACKUP_FILE);

    expect(writeFile).toHaveBeenCalledWith('file:///cache/backup.json', '{}');
  });

  test('opens the share sheet with the file and its MIME type', async () => {
    expect(await sharing.shareFile(BACKUP_FILE)).toBe(true);
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/backup.json',
      type: 'application/json',
      failOnCancel: false,
    });
  });

  test('returns false when the user cancels', async () => {
    Share.open.mockResolvedValue(CANCELLED_RESULT);

    expect(await sharing.shareFile(BACKUP_FILE)).toBe(false);
  });

  test('rejects without opening the share sheet when the write fails', async () => {
    writeFile.mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await expect(sharing.shareFile(BACKUP_FILE)).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
  });
});
