import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { savedCodesAtom, savedThingsAtom } from "#/atoms/saved";
import { kindOf } from "#/features/quests/questKinds";
import type { QuestStep } from "#/models/QuestStep";
import { Icon } from "#/ui/components/Icon";
import { Text } from "#/ui/components/Text";
import { colors, radius, spacing } from "#/ui/tokens";

interface Props {
  chain: QuestStep[];
  stepsDone: number;
}

export function ChainTags({ chain, stepsDone }: Props): ReactNode {
  const { t } = useTranslation();
  const codes = useAtomValue(savedCodesAtom);
  const things = useAtomValue(savedThingsAtom);
  return (
    <View collapsable={false} role="list" style={styles.tags}>
      {chain.map((step, index) => {
        const kind = kindOf(step);
        const name = kind.tag(step, codes, things);
        const isDone = index < stepsDone;
        return (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={isDone ? t("ringing.stepDone", { name }) : undefined}
            style={styles.tag}
          >
            <Icon
              size={18}
              name={isDone ? "check" : kind.icon}
              color={isDone ? "success" : "text"}
            />
            {name !== kind.name() && (
              <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
                {kind.name()}
              </Text>
            )}
            <Text
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.name}
            >
              {name}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 6,
    marginTop: spacing.base,
  },
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  name: { flexShrink: 1 },
});
