import { Directory, File, Paths } from 'expo-file-system';
import { createFileDisk } from './fileDisk';

const KEY = 'storelog.queue.first';

/** Stops the app after so many of the steps into which the native code divides a write or a move. */
function killAfter(steps) {
  const { write, moveSync } = File.prototype;
  const step = (work) => {
    if (steps-- <= 0) throw new Error('Killed');
    work();
  };
  jest.spyOn(File.prototype, 'write').mockImplementation(function (text) {
    for (const length of [0, text.length / 2, text.length]) step(() => write.call(this, text.slice(0, length)));
  });
  jest.spyOn(File.prototype, 'moveSync').mockImplementation(function (target) {
    step(() => target.exists && target.delete());
    step(() => moveSync.call(this, target));
  });
}

test('a kill at any point of a write leaves the old row or the new one, whole, and nothing else', async () => {
  const outcomes = new Set();
  for (let steps = 0, finished = false; !finished; steps++) {
    const folder = new Directory(Paths.document, `killed-${steps}`);
    const disk = createFileDisk(folder);
    await disk.setItem(KEY, 'the old row');
    killAfter(steps);
    finished = await disk.setItem(KEY, 'the new row').then(
      () => true,
      () => false,
    );
    jest.restoreAllMocks();

    const row = await createFileDisk(folder).getItem(KEY);
    outcomes.add(`${finished ? 'saved' : 'killed'}: ${row}`);
    expect(folder.list().map(({ name }) => name)).toEqual([KEY]);
  }
  expect([...outcomes]).toEqual(['killed: the old row', 'killed: the new row', 'saved: the new row']);
});
