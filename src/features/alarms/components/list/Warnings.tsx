import { useAtom, useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";

import { fixPermissionAtom, grantsAtom } from "../../../../atoms/permissions";
import { storageDamagedAtom } from "../../../../atoms/saved";
import { t } from "../../../../core/i18n";
import { Notice } from "../../../../ui/components/Notice";

export function Warnings(): ReactNode {
  const grants = useAtomValue(grantsAtom);
  const fix = useSetAtom(fixPermissionAtom);
  const [damaged, setDamaged] = useAtom(storageDamagedAtom);
  return (
    <>
      {!grants.exactAlarms && (
        <Notice
          tone="danger"
          icon="alert-outline"
          title={t("warnings.exactAlarms.title")}
          detail={t("warnings.exactAlarms.detail")}
          action={{ label: t("common.fix"), onPress: () => fix("exactAlarms") }}
        />
      )}
      {damaged && (
        <Notice
          tone="warm"
          icon="database-alert-outline"
          title={t("warnings.storage.title")}
          detail={t("warnings.storage.detail")}
          action={{ label: t("common.ok"), onPress: () => setDamaged(false) }}
        />
      )}
    </>
  );
}
