import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { savedSettingsAtom } from "#/atoms/saved";
import { dayAndMonthText, fullDateText } from "#/core/time/timeText";
import { localTime } from "#/core/time/wallClock";
import { useDevice } from "#/hooks/useDevice";
import { Card } from "#/ui/components/Card";
import { Row } from "#/ui/components/Row";

import { backUpAtom } from "../services/backupActions";
import { Restore } from "./Restore";

export function BackupCard(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const { backedUpAt } = useAtomValue(savedSettingsAtom);
  const backUp = useSetAtom(backUpAtom);

  function lastSaved(instant: string): string {
    const day = localTime(Date.parse(instant), clock);
    const isThisYear = day.year === localTime(clock.now(), clock).year;
    return t("backup.lastSaved", {
      date: isThisYear ? dayAndMonthText(day) : fullDateText(day),
    });
  }

  return (
    <Card>
      <Row
        icon="tray-arrow-up"
        title={t("backup.backUp")}
        detail={backedUpAt ? lastSaved(backedUpAt) : t("backup.neverSaved")}
        onPress={backUp}
      />
      <Restore>
        {(choose) => (
          <Row
            icon="tray-arrow-down"
            title={t("backup.restore")}
            onPress={choose}
          />
        )}
      </Restore>
    </Card>
  );
}
