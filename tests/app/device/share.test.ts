import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deviceShare } from '@/lib/device/share';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { name: 'hours.csv', mimeType: 'text/csv', content: '\ufeffé' } as const;
const CSV_URI = 'file:///cache/hours.csv';
const bytesByUri = new Map<string, number[]>();

/** Like the native class on both platforms, `create` refuses an existing file without `overwrite`. */
function createFakeFile(directory, name) {
  const uri = `${directory}/${name}`;
  return {
    uri,
    create({ overwrite = false } = {}) {
      if (bytesByUri.has(uri) && !overwrite) throw new Error(`file (${uri}) already exists`);
      bytesByUri.set(uri, []);
    },
    write: (bytes) => bytesByUri.set(uri, [...bytes]),
  };
}

beforeEach(() => {
  bytesByUri.clear();
  jest.mocked(File).mockImplementation(createFakeFile);
  jest.mocked(shareAsync).mockReset();
});

it('writes UTF-8 bytes that keep the byte order mark', async () => {
  await deviceShare.shareTextFile(CSV_FILE);

  expect(bytesByUri.get(CSV_URI)).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});

it('shares a file URI in the cache directory with its type', async () => {
  await deviceShare.shareTextFile(CSV_FILE);

  expect(shareAsync).toHaveBeenCalledWith(CSV_URI, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

it('replaces an earlier file of the same name', async () => {
  await deviceShare.shareTextFile(CSV_FILE);

  await deviceShare.shareTextFile({ ...CSV_FILE, content: 'A' });

  expect(bytesByUri.get(CSV_URI)).toEqual([0x41]);
});

it('rejects when the share sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('Failed to share the file'));

  await expect(deviceShare.shareTextFile(CSV_FILE)).rejects.toThrow('Failed to share');
});
