import type { Language } from '@/domain/localization/language';
import type { UnitSystem } from '@/domain/records/profile';

export type RegionalSettings = {
  language: Language;
  units: UnitSystem;
  /** Null when the device does not report it. */
  uses24HourClock: boolean | null;
};

export type Device = {
  createId(): string;
  getRegionalSettings(): RegionalSettings;
};
