import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { setImmediate as settle } from 'node:timers/promises';
import { playChime } from './speaker';

test('each chime plays from its start, in silent mode too, and one that the system refuses stops no later one', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('A call has the speaker'));
  for (let chime = 0; chime < 3; chime++) {
    playChime();
    await settle();
  }
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  const { play, seekTo } = createAudioPlayer.mock.results[0].value;
  expect(play).toHaveBeenCalledTimes(2);
  expect(seekTo.mock.calls).toEqual([[0]]);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ playsInSilentMode: true }));
});
