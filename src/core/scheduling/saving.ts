import uuid from "react-native-uuid";

import { type Alarm, type AlarmDefinition, definitionOf } from "#/models/Alarm";

/**
 * An alarm as Save, its switch or Undo leaves it. Its next occurrence is armed
 * whatever has rung before, no earlier trigger is owed, and no old miss shows.
 */
export function freshlySaved(definition: AlarmDefinition): Alarm {
  return {
    ...definitionOf(definition),
    saveId: uuid.v4(),
    nextTriggerAt: null,
    nativeRequestIds: [],
  };
}

/** After a Skip, a Move or their Undo. What has rung still counts as rung. */
export function amended(
  alarm: Alarm,
  fields: Pick<Alarm, "dates" | "skips" | "moves">,
): Alarm {
  return { ...alarm, ...fields, enabled: true, spent: undefined };
}
