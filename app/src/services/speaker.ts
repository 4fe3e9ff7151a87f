import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import chime from '../../assets/chime.wav';

let player: AudioPlayer | undefined;

async function play(): Promise<void> {
  // Staff cannot see a locked tablet's silent switch, so only the app's own bell mutes it.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  await player?.seekTo(0);
  player ??= createAudioPlayer(chime);
  player.play();
}

/** The system may refuse, during a call for one. The screen says the same thing. */
export function playChime(): void {
  play().catch(() => undefined);
}

/** Only a browser has to wait for a tap. */
export function canSound(): boolean {
  return true;
}

export function watchCanSound(_notify: () => void): () => void {
  return () => undefined;
}
