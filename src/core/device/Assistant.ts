import type { Cancel } from "./Device";

/** Android's `SET_ALARM`, with its values as they came. Any app may send one. */
export interface VoiceRequest {
  id: string;
  askedAt: number;
  hour?: number;
  minutes?: number;
  message?: string;
  /** Sunday is 1, and Saturday 7. */
  days?: number[];
  vibrate?: boolean;
  skipUi?: boolean;
}

export interface Assistant {
  /** Oldest first. The phone keeps each one, through a kill too, until it is settled. */
  waiting(): VoiceRequest[];
  settle(id: string): void;
  onRequest(listener: () => void): Cancel;
}
