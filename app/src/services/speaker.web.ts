// expo-audio's web player leaves a refused `play()` uncaught, and then reports that it is playing.
import { Asset } from 'expo-asset';
import chime from '../../assets/chime.wav';

const audio = new Audio();
const watchers = new Set<() => void>();
let ready = false;
let preparing: Promise<void> | undefined;

function setReady(value: boolean): void {
  ready = value;
  if (!ready) preparing = undefined;
  watchers.forEach((notify) => notify());
}

async function prepare(): Promise<void> {
  // Safari lets an element play by itself only if it was once loaded during a tap.
  audio.load();
  // It also asks for a sound in ranges, which the offline cache does not serve.
  const answer = await fetch(Asset.fromModule(chime).uri);
  if (answer.ok) audio.src ||= URL.createObjectURL(await answer.blob());
  setReady(answer.ok);
}

for (const gesture of ['click', 'keydown']) {
  addEventListener(gesture, () => (preparing ??= prepare().catch(() => setReady(false))), true);
}

/** Before the first tap it does nothing. */
export function playChime(): void {
  preparing?.then(() => (ready ? audio.play() : undefined)).catch(() => setReady(false));
}

export function canSound(): boolean {
  return ready;
}

export function watchCanSound(notify: () => void): () => void {
  watchers.add(notify);
  return () => watchers.delete(notify);
}
