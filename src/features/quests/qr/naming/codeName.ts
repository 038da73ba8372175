import { t } from "#/core/i18n";
import { characterCount } from "#/core/text/userText";
import { MAX_CODE_NAME_LENGTH, type QrCode } from "#/models/QrCode";

/** One line with single spaces, whatever was pasted. */
export function tidyName(typed: string): string {
  return typed.replace(/[\s\p{Cc}\u200B]+/gu, " ").trim();
}

/** Names differ, because the name is all that says which printout to walk to. */
export function nameError(name: string, others: QrCode[]): string | undefined {
  if (name === "") return t("qr.field.empty");
  if (characterCount(name) > MAX_CODE_NAME_LENGTH) {
    return t("qr.field.tooLong", { limit: MAX_CODE_NAME_LENGTH });
  }
  if (others.some((other) => other.name.toLowerCase() === name.toLowerCase())) {
    return t("qr.field.taken");
  }
}
