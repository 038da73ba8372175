import { memo, type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { durationText } from "#/core/time/timeText";
import { CHAIN_LENGTH, type QuestStep } from "#/models/QuestStep";
import { Button } from "#/ui/components/Button";
import { Card } from "#/ui/components/Card";
import { FieldError } from "#/ui/components/FieldError";
import { SectionTitle } from "#/ui/components/SectionTitle";
import { Text } from "#/ui/components/Text";
import { spacing } from "#/ui/tokens";

import { AddQuestSheet } from "./AddQuestSheet";
import { ChainPreview } from "./ChainPreview";
import { StepList } from "./StepList";

interface Props {
  chain: QuestStep[];
  onChange(chain: QuestStep[]): void;
}

export const ChainBuilder = memo(({ chain, onChange }: Props): ReactNode => {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState(
    chain.length === 1 ? chain[0]?.id : undefined,
  );
  const [layer, setLayer] = useState<"add" | "replace" | "preview" | null>(
    null,
  );
  const [refusedMore, setRefusedMore] = useState(false);
  const [previewMs, setPreviewMs] = useState<number | null>(null);
  const limit = CHAIN_LENGTH.max;
  const closeLayer = (): void => setLayer(null);

  const change = useCallback(
    (edited: QuestStep[]) => {
      if (edited.length < CHAIN_LENGTH.min) return setLayer("replace");
      setRefusedMore(false);
      setPreviewMs(null);
      onChange(edited);
    },
    [onChange],
  );

  function add(step: QuestStep): void {
    change(layer === "replace" ? [step] : [...chain, step]);
    setOpenId(step.id);
    closeLayer();
  }

  function finishPreview(takenMs: number): void {
    setPreviewMs(takenMs);
    closeLayer();
  }

  return (
    <>
      <SectionTitle
        title={t("quests.chain")}
        aside={t("builder.limit", { limit })}
      />
      <Card style={styles.card}>
        <StepList
          chain={chain}
          openId={openId}
          onOpen={setOpenId}
          onChange={change}
        />
        {refusedMore && (
          <FieldError
            message={t("builder.full", { count: limit })}
            style={styles.note}
          />
        )}
        {previewMs !== null && (
          <Text
            role="status"
            aria-live="polite"
            variant="caption"
            color="success"
            centered
            style={styles.note}
          >
            {t("builder.previewed", { duration: durationText(previewMs) })}
          </Text>
        )}
        <View style={styles.actions}>
          <Button
            tone="tonal"
            icon="plus"
            label={t("builder.add")}
            onPress={() =>
              chain.length < limit ? setLayer("add") : setRefusedMore(true)
            }
            style={styles.action}
          />
          <Button
            tone="tonal"
            icon="play-outline"
            label={t("quests.preview")}
            onPress={() => setLayer("preview")}
            style={styles.action}
          />
        </View>
      </Card>
      {(layer === "add" || layer === "replace") && (
        <AddQuestSheet
          title={t(`builder.${layer}`)}
          onAdd={add}
          onClose={closeLayer}
        />
      )}
      {layer === "preview" && (
        <ChainPreview
          chain={chain}
          onFinish={finishPreview}
          onClose={closeLayer}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
  note: { paddingHorizontal: spacing.md },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    padding: spacing.xs,
  },
  action: { flexGrow: 1, minWidth: 124, paddingHorizontal: spacing.sm },
});
