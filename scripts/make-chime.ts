// Writes app/assets/chime.wav: three rising bell notes, high enough to carry from a tablet's small speaker.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { APP_DIR } from './expo';

const RATE = 16_000;
const SECONDS = 1.6;
const NOTES = [
  { hertz: 784, start: 0 },
  { hertz: 988, start: 0.18 },
  { hertz: 1175, start: 0.36 },
];
/** The higher overtones of a bell are quieter, and die away sooner. */
const OVERTONES = [
  { multiple: 1, level: 1, decay: 3 },
  { multiple: 2, level: 0.35, decay: 5 },
  { multiple: 4, level: 0.1, decay: 12 },
];

function bell(hertz: number, age: number): number {
  const strike = Math.min(1, Math.max(0, age / 0.005));
  return OVERTONES.reduce(
    (sum, { multiple, level, decay }) =>
      sum + strike * level * Math.exp(-decay * age) * Math.sin(2 * Math.PI * hertz * multiple * age),
    0,
  );
}

function levelAt(time: number): number {
  const fade = Math.min(1, (SECONDS - time) / 0.3);
  return fade * NOTES.reduce((sum, { hertz, start }) => sum + bell(hertz, time - start), 0);
}

function chunk(name: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), Buffer.from(Uint32Array.of(body.length).buffer), body]);
}

const levels = Array.from({ length: RATE * SECONDS }, (_, index) => levelAt(index / RATE));
const peak = Math.max(...levels.map(Math.abs));
const samples = Int16Array.from(levels, (level) => Math.round((level / peak) * 30_000));
// PCM in one channel; samples and bytes a second; bytes and bits a sample.
const format = [Uint16Array.of(1, 1), Uint32Array.of(RATE, 2 * RATE), Uint16Array.of(2, 16)];

writeFileSync(
  path.join(APP_DIR, 'assets', 'chime.wav'),
  chunk(
    'RIFF',
    Buffer.from('WAVE'),
    chunk('fmt ', ...format.map(({ buffer }) => Buffer.from(buffer))),
    chunk('data', Buffer.from(samples.buffer)),
  ),
);
