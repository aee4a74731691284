export type ChimeName = 'count' | 'phaseEnd' | 'sessionEnd';

/** No method throws or rejects: a chime that fails is skipped. */
export type Chimes = {
  /** Sets the audio mode, which speech shares, and preloads the sounds. */
  prepare(): Promise<void>;
  play(chimeName: ChimeName): void;
};
