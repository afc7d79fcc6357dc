// Synthesises the two alarm sounds: npm run sounds
// Both are 16-bit mono PCM and shorter than 30 s, as iOS asks of a notification sound.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const TURN = 2 * Math.PI;

function writeWave(name: string, rateHz: number, seconds: number, level: (t: number) => number) {
  const samples = Array.from({ length: rateHz * seconds }, (_, i) => level(i / rateHz));
  const peak = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  const data = Buffer.from(Int16Array.from(samples, (sample) => Math.round((32000 * sample) / peak)).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // one channel
  header.writeUInt32LE(rateHz, 24);
  header.writeUInt32LE(rateHz * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  writeFileSync(join(__dirname, '../assets/sounds', name), Buffer.concat([header, data]));
}

/** A small brass bell: frequency in Hz, strength, and seconds to fade. */
const BELL_PARTIALS = [
  [880, 0.7, 1.1],
  [1760, 1, 0.8],
  [2094, 0.8, 0.6],
  [2640, 0.5, 0.45],
  [3524, 0.45, 0.3],
] as const;

/** Eight bells, struck in pairs as at the end of a watch, and then once more. */
const STRIKES_S = [0, 7.5].flatMap((round) => [0, 1.5, 3, 4.5].flatMap((pair) => [round + pair, round + pair + 0.4]));

function bell(t: number): number {
  let sum = 0;
  for (const since of STRIKES_S.map((at) => t - at).filter((s) => s >= 0)) {
    for (const [hz, strength, fadeS] of BELL_PARTIALS)
      sum += strength * Math.exp(-since / fadeS) * Math.sin(TURN * hz * since);
  }
  // Overdriven, so that it stays loud between the strikes.
  return Math.tanh(sum) * Math.min(1, 15 - t);
}

/** Three low, square blasts, then four rising whoops in the range where a phone's speaker is loudest. */
function siren(t: number): number {
  const inCycle = t % 4;
  const low = inCycle < 2;
  const [lengthS, soundS] = low ? [2 / 3, 0.55] : [0.5, 0.47];
  const s = (inCycle % 2) % lengthS;
  const edge = Math.max(0, Math.min(1, s / 0.005, (soundS - s) / 0.005));
  if (low) return edge * [1, 3, 5, 7].reduce((sum, n) => sum + Math.sin(TURN * 520 * n * s) / n, 0);
  return edge * 0.93 * Math.sin(TURN * (1200 * s + 2000 * s * s));
}

writeWave('watch_bell.wav', 11025, 15, bell);
writeWave('anchor_siren.wav', 8000, 28, siren);
