import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { EditAlarm } from "#/features/alarms/hooks/useAlarmForm";
import { type AlarmDefinition, CHECK_MINUTES } from "#/models/Alarm";
import { Card } from "#/ui/components/Card";
import { SectionTitle } from "#/ui/components/SectionTitle";

import { MinutesRow, SwitchRow } from "./optionRows";

interface Props extends Pick<
  AlarmDefinition,
  "volumeLock" | "guarded" | "checkMinutes"
> {
  edit: EditAlarm;
}

export const StayingUpCard = memo(({ edit, ...alarm }: Props): ReactNode => {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t("editor.stayingUp")} />
      <Card>
        <SwitchRow
          icon="lock-outline"
          title={t("editor.volumeLock")}
          detail={t("editor.volumeLockDetail")}
          value={alarm.volumeLock}
          onChange={(volumeLock) => edit({ volumeLock })}
        />
        <SwitchRow
          icon="shield-lock-outline"
          title={t("editor.guarded")}
          detail={t("editor.guardedDetail")}
          value={alarm.guarded ?? false}
          onChange={(guarded) => edit({ guarded })}
        />
        <MinutesRow
          icon="eye-check-outline"
          title={t("editor.check")}
          detail={t("editor.checkDetail")}
          choices={CHECK_MINUTES}
          value={alarm.checkMinutes ?? 0}
          onChange={(checkMinutes) => edit({ checkMinutes })}
        />
      </Card>
    </>
  );
});
