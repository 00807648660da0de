/** Synthesizes the WAV files in assets/sounds/. The output is deterministic. */
import { Buffer } from "node:buffer";
import { writeFileSync } from "node:fs";

const OUTPUT_DIRECTORY = new URL("../assets/sounds/", import.meta.url);
const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;
const WAV_HEADER_BYTES = 44;
/** A waveform that ends above zero is heard as a pop. */
const FADE_OUT_MS = 12;

/** An exponentially decaying sine wave. */
interface Tone {
  frequencyHz: number;
  gain: number;
  startMs: number;
  attackMs: number;
  /** Time in which the amplitude falls to 1/e. */
  decayMs: number;
}

interface SoundDefinition {
  fileName: string;
  durationMs: number;
  /** Fraction of full scale. */
  peakAmplitude: number;
  tones: Tone[];
}

function createImpactTone(
  frequencyHz: number,
  gain: number,
  decayMs: number,
): Tone {
  return { frequencyHz, gain, startMs: 0, attackMs: 0.3, decayMs };
}

/** Phone speakers are weak below 500 Hz, so each note includes two harmonics. */
function createNote(
  frequencyHz: number,
  startMs: number,
  decayMs: number,
): Tone[] {
  return [1, 0.3, 0.12].map((gain, index) => ({
    frequencyHz: frequencyHz * (index + 1),
    gain,
    startMs,
    attackMs: 4,
    decayMs,
  }));
}

const SOUNDS: SoundDefinition[] = [
  {
    // Inharmonic modes: the low ones model the board, the short high ones the stone.
    fileName: "click.wav",
    durationMs: 70,
    peakAmplitude: 0.55,
    tones: [
      createImpactTone(410, 0.45, 14),
      createImpactTone(830, 0.8, 11),
      createImpactTone(1270, 1, 8),
      createImpactTone(1990, 0.7, 5),
      createImpactTone(2870, 0.5, 3),
      createImpactTone(4310, 0.3, 1.6),
      createImpactTone(6150, 0.15, 0.9),
    ],
  },
  {
    fileName: "beep.wav",
    durationMs: 160,
    peakAmplitude: 0.8,
    tones: createNote(1047, 0, 400),
  },
  {
    // A descending minor triad, lower than the beep.
    fileName: "loss.wav",
    durationMs: 1500,
    peakAmplitude: 0.85,
    tones: [
      ...createNote(880, 0, 130),
      ...createNote(698, 240, 130),
      ...createNote(587, 480, 260),
    ],
  },
];

function sampleTone(tone: Tone, timeMs: number): number {
  const elapsedMs = timeMs - tone.startMs;
  if (elapsedMs < 0) {
    return 0;
  }
  const envelope =
    Math.min(1, elapsedMs / tone.attackMs) *
    Math.exp(-elapsedMs / tone.decayMs);
  const phase = (2 * Math.PI * tone.frequencyHz * elapsedMs) / 1000;
  return tone.gain * envelope * Math.sin(phase);
}

function synthesizeSamples(sound: SoundDefinition): number[] {
  const sampleCount = Math.round((sound.durationMs * SAMPLE_RATE_HZ) / 1000);
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const timeMs = (index * 1000) / SAMPLE_RATE_HZ;
    const fadeOut = Math.min(1, (sound.durationMs - timeMs) / FADE_OUT_MS);
    return (
      fadeOut *
      sound.tones.reduce((sum, tone) => sum + sampleTone(tone, timeMs), 0)
    );
  });
  const peak = samples.reduce(
    (maximum, sample) => Math.max(maximum, Math.abs(sample)),
    0,
  );
  return samples.map((sample) => (sample * sound.peakAmplitude) / peak);
}

/** Encodes `samples` (-1 to 1) as mono 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28); // Bytes per second
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32); // Bytes per frame
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34); // Bits per sample
  wav.write("data", 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(
      Math.round(sample * MAX_SAMPLE_VALUE),
      WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE,
    );
  });
  return wav;
}

for (const sound of SOUNDS) {
  writeFileSync(
    new URL(sound.fileName, OUTPUT_DIRECTORY),
    encodeWav(synthesizeSamples(sound)),
  );
}
