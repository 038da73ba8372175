import { VOLUME } from "#/models/Alarm";

import type { PhoneMemory } from "../memory";
import { countAttempt, noteAudio, noteLowered } from "./ringTimers";
import { soundOf } from "./sound";
import type { AlarmState, Volume } from "./state";

/** Borrows the alarm volume, reports decreases, undoes them under the lock, and gives it back. */
export class VolumeGuard {
  private applied = "";
  private lastSeen = 0;

  constructor(private memory: PhoneMemory) {}

  follow(state: AlarmState): void {
    const { memory } = this;
    const isMuted = !memory.grants.doNotDisturb;
    const sound = soundOf(state);
    if (!sound) return this.release(state, isMuted);
    noteAudio(state, memory.call, isMuted);
    if (isMuted) return;
    this.hold(state, sound.volume);
    // The third attempt raises the volume.
    if (state.ring) this.hold(state, state.ring.volume);
  }

  private hold(state: AlarmState, volume: Volume): void {
    const { memory } = this;
    const { volumeStep: found, volumeSteps: steps } = memory;
    const isNewOrder = JSON.stringify(volume) !== this.applied;
    const wanted = Math.max(1, Math.round((volume.level * steps) / VOLUME.max));
    const taken =
      isNewOrder || (volume.locked && found < wanted) ? wanted : found;
    state.volumeBefore ??= found;
    if (!isNewOrder && found < Math.min(wanted, this.lastSeen)) {
      countAttempt(state);
    }
    if (!volume.locked) {
      const level = Math.floor((taken * VOLUME.max) / steps);
      noteLowered(state, taken < wanted ? level : null);
    }
    this.applied = JSON.stringify(volume);
    this.lastSeen = memory.volumeStep = taken;
  }

  private release(state: AlarmState, isMuted: boolean): void {
    this.applied = "";
    if (isMuted || state.volumeBefore === null) return;
    this.memory.volumeStep = state.volumeBefore;
    state.volumeBefore = null;
  }
}
