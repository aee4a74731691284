import type { ChimeScore } from './bellSynthesis';

// High enough for a phone's speaker, and well below the range of age-related hearing loss.
const D5_HZ = 587.33;
const F_SHARP5_HZ = 739.99;
const A5_HZ = 880;

export const CHIME_SCORES: Record<string, ChimeScore> = {
  'count.wav': {
    durationSec: 0.6,
    peakAmplitude: 0.45,
    strikes: [{ startSec: 0, frequencyHz: A5_HZ, decaySec: 0.16 }],
  },
  'phase-end.wav': {
    durationSec: 2.2,
    peakAmplitude: 0.7,
    strikes: [{ startSec: 0, frequencyHz: D5_HZ, decaySec: 0.65 }],
  },
  'session-end.wav': {
    durationSec: 3.8,
    peakAmplitude: 0.7,
    strikes: [
      { startSec: 0, frequencyHz: D5_HZ, decaySec: 0.9 },
      { startSec: 0.4, frequencyHz: F_SHARP5_HZ, decaySec: 0.9 },
      { startSec: 0.8, frequencyHz: A5_HZ, decaySec: 1 },
    ],
  },
};
