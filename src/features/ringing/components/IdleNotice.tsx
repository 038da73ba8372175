import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Appear } from "#/ui/components/Appear";
import { Notice } from "#/ui/components/Notice";

import { useIdleCountdown } from "../hooks/useIdleCountdown";

export function IdleNotice(): ReactNode {
  const { t } = useTranslation();
  const seconds = useIdleCountdown();
  if (seconds === null) return null;
  return (
    <Appear>
      <Notice
        compact
        tone="warm"
        icon="timer-sand"
        title={t("ringing.idle.title")}
        detail={t("ringing.idle.detail", { seconds })}
      />
    </Appear>
  );
}
