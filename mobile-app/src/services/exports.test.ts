import { exportReport } from '@core/api/reports';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { spanOf } from '@/lib/report-span';

import { answer, rawReply } from '../../test/harness';
import { shareReport } from './exports';
import { pickList } from './pick-list';

const mockWrite = jest.fn();
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: jest.fn((folder: string, name: string) => ({
    uri: `${folder}/${name}`,
    create: jest.fn(),
    write: mockWrite,
  })),
}));

test("a phone writes last month's export to a file and hands it to the share sheet", async () => {
  const bytes = new Uint8Array([0xef, 0xbb, 0xbf, 65]);
  const seen = answer(exportReport, () => rawReply(200, bytes.buffer));
  await shareReport('tagihan', 'bills', spanOf('month', '2028-03-31', 1), 'id');
  expect(seen[0]?.query).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
    by: 'day',
    table: 'bills',
    language: 'id',
  });
  expect(File).toHaveBeenCalledTimes(1);
  expect(mockWrite).toHaveBeenCalledWith(bytes);
  expect(shareAsync).toHaveBeenCalledWith(
    'cache/tagihan.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('a phone uploads a picked list by its address, and refuses a large one before sending it', async () => {
  const pick = (size: number) => {
    const assets = [{ name: 'buku.csv', uri: 'cache/buku.csv', size, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    return pickList();
  };
  expect(await pick(100)).toMatchObject({
    file: { uri: 'cache/buku.csv', name: 'buku.csv', type: 'application/octet-stream' },
  });
  await expect(pick(11 * 1024 * 1024)).rejects.toMatchObject({ code: 'list_too_large' });
});
