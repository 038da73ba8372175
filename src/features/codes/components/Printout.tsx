import { lazy, type ReactNode, Suspense, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import type Svg from "react-native-svg";

import { useIsCompact } from "#/hooks/useIsCompact";
import type { QrCode } from "#/models/QrCode";
import { Button } from "#/ui/components/Button";
import { FieldError } from "#/ui/components/FieldError";
import { Text } from "#/ui/components/Text";
import { radius, spacing } from "#/ui/tokens";

import { useSending } from "../hooks/useSending";
import { PAPER } from "../services/paper";
import { CodeTrial } from "./CodeTrial";

const CodePicture = lazy(async () => ({
  default: (await import("./CodePicture")).CodePicture,
}));

/** A code shown large, with the ways to get it onto paper and to test that. */
export function Printout({ code }: { code: QrCode }): ReactNode {
  const { t } = useTranslation();
  const { name } = code;
  const [drawing, setDrawing] = useState<Svg | null>(null);
  const { error, send } = useSending(drawing, name);
  const [testing, setTesting] = useState(false);
  const isCompact = useIsCompact();
  const size = isCompact ? "small" : "large";

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <View
        accessible
        role="img"
        aria-label={t("codes.printout.picture", { name })}
        style={[styles.paper, isCompact && styles.smallPaper]}
      >
        <Suspense>
          <CodePicture ref={setDrawing} code={code} />
        </Suspense>
      </View>
      <Text color="muted" centered style={styles.advice}>
        {t("codes.printout.advice")}
      </Text>
      <View style={styles.actions}>
        <FieldError message={error} />
        <Button
          tone="text"
          icon="qrcode-scan"
          label={t("codes.printout.test")}
          onPress={() => setTesting(true)}
        />
        <View style={styles.pair}>
          <Button
            size={size}
            tone="tonal"
            icon="share-variant-outline"
            label={t("codes.printout.share")}
            disabled={!drawing}
            onPress={() => send("share")}
            style={styles.half}
          />
          <Button
            size={size}
            icon="printer-outline"
            label={t("codes.printout.print")}
            disabled={!drawing}
            onPress={() => send("print")}
            style={styles.half}
          />
        </View>
      </View>
      {testing && <CodeTrial code={code} onClose={() => setTesting(false)} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.base,
  },
  paper: {
    alignSelf: "center",
    width: 310,
    maxWidth: "100%",
    aspectRatio: PAPER.width / PAPER.height,
    marginTop: spacing.base,
    marginBottom: spacing.lg,
    overflow: "hidden",
    borderRadius: radius.sheet,
    backgroundColor: "white",
  },
  smallPaper: {
    width: 195,
    marginTop: 0,
    marginBottom: spacing.md,
    borderRadius: radius.card,
  },
  advice: { flexGrow: 1, paddingHorizontal: spacing.base },
  actions: { gap: spacing.sm },
  pair: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  half: { flexGrow: 1 },
});
