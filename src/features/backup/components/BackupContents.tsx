import { useStore } from "jotai";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { savedAtom } from "#/atoms/saved";
import { listText } from "#/core/text/listText";
import { isolated } from "#/core/text/userText";
import { fullDateText } from "#/core/time/timeText";
import { localTime } from "#/core/time/wallClock";
import { freeName } from "#/features/belongings/names";
import { useDevice } from "#/hooks/useDevice";
import { MAX_ALARMS } from "#/models/Alarm";
import { MAX_JOURNAL_ENTRIES } from "#/models/Journal";
import { MAX_CODES } from "#/models/QrCode";
import { playableSound } from "#/models/Sound";
import { MAX_THINGS } from "#/models/Thing";
import { Row } from "#/ui/components/Row";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

import type { Backup } from "../services/backupFile";
import { restoration, type Tally } from "../services/restoration";

const KINDS = [
  { kind: "alarms", icon: "alarm", limit: MAX_ALARMS },
  { kind: "codes", icon: "qrcode", limit: MAX_CODES },
  { kind: "things", icon: "cube-scan", limit: MAX_THINGS },
  {
    kind: "mornings",
    icon: "chart-timeline-variant",
    limit: MAX_JOURNAL_ENTRIES,
  },
] as const;

const MAX_NAMED = 10;

/** What restoring this file would bring to this phone, and what it would not. */
export function BackupContents({ backup }: { backup: Backup }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const store = useStore();
  // Read once, so that the words hold still while the file is being restored.
  const { sounds, ...outcome } = useMemo(() => {
    const here = store.get(savedAtom);
    return {
      sounds: here.sounds,
      ...restoration(backup, here, clock.now(), clock),
    };
  }, [backup, clock, store]);

  const { lost, lostNames, mended } = backup;
  const { renamed, soundsToAdd, orphanedSteps } = outcome;
  const { defaultSoundId } = outcome.saved.settings;
  const standIn =
    sounds.find(({ id }) => id === defaultSoundId)?.name ??
    t(`sounds.${playableSound(defaultSoundId)}.name`);
  const listed = (names: string[]): string =>
    listText(names.map((name) => isolated(freeName(name, []))));

  return (
    // Focusable, so that a keyboard can scroll it.
    <View tabIndex={0}>
      {backup.savedAt && (
        <Text color="muted" style={styles.inset}>
          {t("backup.savedOn", {
            date: fullDateText(localTime(Date.parse(backup.savedAt), clock)),
          })}
        </Text>
      )}
      {KINDS.map((look) => (
        <TallyRows key={look.kind} {...look} {...outcome.tallies[look.kind]} />
      ))}
      {outcome.takesSettings && (
        <Row
          icon="cog-outline"
          title={t("settings.title")}
          detail={t(
            backup.settings?.pause
              ? "backup.settingsAndPause"
              : "backup.settings",
          )}
        />
      )}
      {renamed.length > 0 && (
        <Row
          icon="pencil-outline"
          title={t("backup.renamed.title", { count: renamed.length })}
          detail={renamed
            .slice(0, MAX_NAMED)
            .map(({ from, to }) =>
              t("backup.renamed.detail", {
                from: isolated(from),
                to: isolated(to),
              }),
            )
            .join("\n")}
        />
      )}
      {soundsToAdd.length > 0 && (
        <Row
          icon="music-note-outline"
          title={t("backup.sounds.title", { count: soundsToAdd.length })}
          detail={t("backup.sounds.detail", {
            names: listed(soundsToAdd),
            standIn: isolated(standIn),
          })}
        />
      )}
      {lost > 0 && (
        <Warning
          title={t("backup.lost.title", { count: lost })}
          detail={
            lostNames.length > 0
              ? t("backup.lost.named", {
                  names: listed(lostNames.slice(0, MAX_NAMED)),
                })
              : t("backup.lost.detail")
          }
        />
      )}
      {mended > 0 && (
        <Warning
          title={t("backup.mended.title", { count: mended })}
          detail={t("backup.mended.detail")}
        />
      )}
      {orphanedSteps > 0 && (
        <Warning
          title={t("backup.orphaned.title", { count: orphanedSteps })}
          detail={t("backup.orphaned.detail")}
        />
      )}
      <Text
        variant="caption"
        color="muted"
        style={[styles.inset, styles.promise]}
      >
        {t("backup.nothingRemoved")}
      </Text>
    </View>
  );
}

function TallyRows({
  kind,
  icon,
  limit,
  added,
  alreadyHere,
  pastLimit,
}: (typeof KINDS)[number] & Tally): ReactNode {
  const { t } = useTranslation();
  const count = added.length + alreadyHere + pastLimit;
  if (count === 0 && kind !== "alarms") return null;

  function detail(): string | undefined {
    if (alreadyHere > 0) {
      const here = t("backup.alreadyHere", { count: alreadyHere });
      const fresh = t("backup.added", { count: added.length });
      return added.length > 0
        ? t("backup.split", { added: fresh, here })
        : here;
    }
    if (kind === "codes" && pastLimit === 0) return t("backup.printouts");
  }

  return (
    <>
      <Row
        icon={icon}
        title={t(`backup.${kind}.title`, { count })}
        detail={detail()}
      />
      {pastLimit > 0 && (
        <Warning
          title={t(`backup.${kind}.pastLimit`, { count: pastLimit })}
          detail={t("backup.limit", { limit })}
        />
      )}
    </>
  );
}

function Warning(words: { title: string; detail: string }): ReactNode {
  return <Row icon="alert-circle-outline" iconColor="error" {...words} />;
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.base },
  promise: { marginTop: spacing.sm },
});
