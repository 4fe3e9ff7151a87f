import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { forgetFiles, saveFile } from './saveFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
beforeEach(() => jest.clearAllMocks());

async function* arriving(fails) {
  for (const text of ['Store,Date\r\n', 'Albany,2026-10-26\r\n']) yield new TextEncoder().encode(text);
  if (fails) throw new Error('Cut off');
}

test('a streamed file goes to the share sheet whole', async () => {
  await saveFile('whole.csv', ReadableStream.from(arriving(false)));
  const file = new File(Paths.cache, 'whole.csv');
  expect(await file.text()).toBe('Store,Date\r\nAlbany,2026-10-26\r\n');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, expect.objectContaining({ mimeType: 'text/csv' }));
});

test('a file that is cut off is neither shared nor kept', async () => {
  await expect(saveFile('half.csv', ReadableStream.from(arriving(true)))).rejects.toThrow('Cut off');
  expect(new File(Paths.cache, 'half.csv').exists).toBe(false);
  expect(shareAsync).not.toHaveBeenCalled();
});

test('shared files are forgotten, and nothing else in the cache is', async () => {
  new File(Paths.cache, 'chime.wav').write('sound');
  await saveFile('store-passwords-1f2e.csv', 'albany,secret');
  await saveFile('report.html', '<p>Priya Nair</p>');
  forgetFiles();
  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['chime.wav']);
});
