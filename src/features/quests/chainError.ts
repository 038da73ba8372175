import type { QrCode } from "#/models/QrCode";
import type { QuestStep } from "#/models/QuestStep";
import type { Thing } from "#/models/Thing";

import { kindOf } from "./questKinds";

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
