import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareFile } from './share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a file is written afresh and handed to the share sheet', async () => {
  await shareFile({ name: 'laporan.csv', mimeType: 'text/csv', content: 'a longer, older report' });
  await shareFile({ name: 'laporan.csv', mimeType: 'text/csv', content: 'newer' });
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall ?? [''];
  expect(await new File(uri).text()).toBe('newer');
  expect(options).toMatchObject({ mimeType: 'text/csv' });
});
