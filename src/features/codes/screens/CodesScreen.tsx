import type { ReactNode } from "react";

import { t } from "../../../core/i18n";
import { Screen } from "../../../ui/components/Screen";

export function CodesScreen(): ReactNode {
  return <Screen title={t("codes.title")}>{null}</Screen>;
}
