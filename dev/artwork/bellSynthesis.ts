export const SAMPLE_RATE_HZ = 22_050;

type Strike = { startSec: number; frequencyHz: number; decaySec: number };

export type ChimeScore = { durationSec: number; peakAmplitude: number; strikes: Strike[] };

const ATTACK_SEC = 0.008;
const FADE_OUT_FRACTION = 0.35;

// The inharmonic modes of a small bowl. The second, slightly detuned, beats slowly with the first.
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 1, decayRatio: 1 },
  { frequencyRatio: 1.004, amplitude: 0.3, decayRatio: 1.1 },
  { frequencyRatio: 2, amplitude: 0.16, decayRatio: 0.6 },
  { frequencyRatio: 2.76, amplitude: 0.24, decayRatio: 0.4 },
  { frequencyRatio: 5.18, amplitude: 0.05, decayRatio: 0.15 },
];

/** A raised cosine from 0 to 1. A step in amplitude would be heard as a click. */
function computeRampGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(Math.max(progress, 0), 1))) / 2;
}

function sampleStrike({ startSec, frequencyHz, decaySec }: Strike, timeSec: number): number {
  const elapsedSec = timeSec - startSec;
  if (elapsedSec <= 0) return 0;

  let sample = 0;
  for (const { frequencyRatio, amplitude, decayRatio } of PARTIALS) {
    const envelope = amplitude * Math.exp(-elapsedSec / (decaySec * decayRatio));
    sample += envelope * Math.sin(2 * Math.PI * frequencyHz * frequencyRatio * elapsedSec);
  }
  return sample * computeRampGain(elapsedSec / ATTACK_SEC);
}

/** Returns mono samples whose largest magnitude is `peakAmplitude`. */
export function synthesizeChime({ durationSec, peakAmplitude, strikes }: ChimeScore): number[] {
  const samples = Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const fadeOutGain = computeRampGain((1 - timeSec / durationSec) / FADE_OUT_FRACTION);
    return fadeOutGain * strikes.reduce((sum, strike) => sum + sampleStrike(strike, timeSec), 0);
  });
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peakAmplitude) / peak);
}
