import type { UsageSink } from '@/services/usage/usageTracker';

/** Discards every event. It is the only module under dev/ that a release bundles. */
export const noOpUsageSink: UsageSink = { send: () => Promise.resolve() };
