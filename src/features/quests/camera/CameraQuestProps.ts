import type { CameraFailure } from "#/core/device/Camera";
import type { QuestStep } from "#/models/QuestStep";

import type { QuestProps } from "../QuestKind";

/** As much of a quest's props as both the runner and a trial can give. */
export interface CameraQuestProps<Step extends QuestStep> extends Pick<
  QuestProps<Step>,
  "step" | "progress" | "onComplete"
> {
  onInput?(): void;
  onEffort?(): void;
  onUnavailable(failure: CameraFailure): void;
}
