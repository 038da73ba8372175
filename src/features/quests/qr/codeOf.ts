import type { QrCode } from "#/models/QrCode";
import type { StepOf } from "#/models/QuestStep";

export function codeOf(
  step: StepOf<"qr">,
  codes: QrCode[],
): QrCode | undefined {
  return codes.find(({ id }) => id === step.qrCodeId);
}
