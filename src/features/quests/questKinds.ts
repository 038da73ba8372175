import type { QuestStep } from "../../models/QuestStep";
import type { QuestKind } from "./QuestKind";
import { simpleKind } from "./simple";

export function kindOf<Step extends QuestStep>(_step: Step): QuestKind<Step> {
  return simpleKind as unknown as QuestKind<Step>;
}
