import type { ComponentType } from "react";
import type { SharedValue } from "react-native-reanimated";

import type { QrCode } from "#/models/QrCode";
import type { QuestStep, SwapReason } from "#/models/QuestStep";
import type { Thing } from "#/models/Thing";
import type { IconName } from "#/ui/components/Icon";

export interface QuestProps<Step extends QuestStep> {
  step: Step;
  /** How much of the step is done, from 0 to 1. It fills the step's bar. */
  progress: SharedValue<number>;
  /** The sleeper made progress. Touches count without being reported. */
  onInput(): void;
  /**
   * The sleeper tried without getting further: a weak shake, a wrong code, a
   * walk. Report it every time. The ring limits how long it keeps a step open.
   */
  onEffort(): void;
  onComplete(): void;
  /** This phone cannot run the quest, so hard math takes its place. */
  onUnavailable(reason: SwapReason): void;
}

export interface OptionsProps<Step extends QuestStep> {
  step: Step;
  onChange(step: Step): void;
}

/** All that the rest of the app knows about one type of quest. */
export interface QuestKind<Step extends QuestStep> {
  icon: IconName;
  name(): string;
  /** What it is, in the sheet of types. */
  pitch(): string;
  create(id: string, codes: QrCode[]): Step;
  /** What this step asks for, as in "Hold for 3 seconds". */
  summary(step: Step, codes: QrCode[], things: Thing[]): string;
  /** This step in a word, on the ringing screen. */
  tag(step: Step, codes: QrCode[], things: Thing[]): string;
  Options: ComponentType<OptionsProps<Step>>;
  Quest: ComponentType<QuestProps<Step>>;
  /**
   * What to choose, if the step's code or object is gone or cannot be
   * recognised. Such a step is refused at Save, and is hard math in the morning.
   */
  missingTarget?(
    step: Step,
    codes: QrCode[],
    things: Thing[],
  ): string | undefined;
  /** Hardware that may fail the sleeper, who then needs a way out. */
  needs?: "camera" | "accelerometer";
}
