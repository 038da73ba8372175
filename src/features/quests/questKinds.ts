import type { QrCode } from "#/models/QrCode";
import type { QuestStep, QuestType, StepOf } from "#/models/QuestStep";
import type { Thing } from "#/models/Thing";

import { mathKind } from "./math";
import { objectKind } from "./object";
import { qrKind } from "./qr";
import type { QuestKind } from "./QuestKind";
import { shakeKind } from "./shake";
import { simpleKind } from "./simple";

export const QUEST_KINDS: { [Type in QuestType]: QuestKind<StepOf<Type>> } = {
  simple: simpleKind,
  math: mathKind,
  shake: shakeKind,
  qr: qrKind,
  object: objectKind,
};

export function kindOf<Step extends QuestStep>(step: Step): QuestKind<Step> {
  // TypeScript cannot see that a step's type picks the kind made for it.
  return QUEST_KINDS[step.type] as unknown as QuestKind<Step>;
}

/** Why the chain cannot be saved. The builder keeps its length and ranges. */
export function chainError(
  chain: QuestStep[],
  codes: QrCode[],
  things: Thing[],
): string | undefined {
  return chain
    .map((step) => kindOf(step).missingTarget?.(step, codes, things))
    .find(Boolean);
}
