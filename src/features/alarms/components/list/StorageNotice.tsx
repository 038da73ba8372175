import type { TFunction } from "i18next";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { closeDamageNoticeAtom } from "#/atoms/saved";
import { sayNotSavedAtom } from "#/atoms/toast";
import type { DamageNotice } from "#/core/storage/shapes";
import type { Trouble } from "#/core/storage/storage";
import { Notice } from "#/ui/components/Notice";

/** Says what is unread until it is read, and what damage cost until that is closed. */
export function StorageNotice({ notices, unread }: Trouble): ReactNode {
  const { t } = useTranslation();
  const close = useAtomValue(closeDamageNoticeAtom);
  const sayNotSaved = useSetAtom(sayNotSavedAtom);
  const costs = new Set(notices.flatMap((notice) => costOf(notice, t)));
  return (
    <>
      {unread.length > 0 && (
        <Notice
          tone="warm"
          icon="database-sync-outline"
          title={t("storage.unread.title")}
          detail={[...unread, "safe" as const]
            .map((key) => t(`storage.unread.${key}`))
            .join(" ")}
        />
      )}
      {costs.size > 0 && (
        <Notice
          tone="warm"
          icon="database-alert-outline"
          title={t("storage.title")}
          detail={[...costs].join(" ")}
          action={{
            label: t("common.ok"),
            onPress: () => close().catch(sayNotSaved),
          }}
        />
      )}
    </>
  );
}

function costOf(
  { key, lost, mended, recovered }: DamageNotice,
  t: TFunction,
): string[] {
  if (key === "settings") return [t("storage.settings")];
  const gone = (lost ?? 0) - recovered;
  return [
    recovered > 0 && t("storage.recovered", { count: recovered }),
    lost === null && t(`storage.${key}.all`),
    gone > 0 && t(`storage.${key}.lost`, { count: gone }),
    mended > 0 && t(`storage.${key}.mended`, { count: mended }),
  ].filter((sentence) => sentence !== false);
}
