import { useAtomValue } from "jotai";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLanguage } from "#/core/i18n/useLanguage";
import { isolated } from "#/core/text/userText";
import { usageText, usersOfTargetAtom } from "#/features/belongings/users";
import type { QrCode } from "#/models/QrCode";
import { Card } from "#/ui/components/Card";
import { Icon } from "#/ui/components/Icon";
import { IconTile } from "#/ui/components/IconTile";
import { Text } from "#/ui/components/Text";
import { Touchable } from "#/ui/components/Touchable";
import { spacing } from "#/ui/tokens";
import { fonts } from "#/ui/typography";

import { codeIcon } from "../services/codeLook";

interface Props {
  code: QrCode;
  onOpen(codeId: string): void;
}

function CodeRowView({ code, onOpen }: Props): ReactNode {
  useLanguage();
  const users = useAtomValue(usersOfTargetAtom)(code.id);
  return (
    <Card>
      <Touchable onPress={() => onOpen(code.id)} style={styles.row}>
        <IconTile icon={codeIcon(code)} />
        <View style={styles.words}>
          <Text variant="lead" maxFontSizeMultiplier={1.6} style={styles.name}>
            {isolated(code.name)}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.6} color="muted">
            {usageText(users)}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
    </Card>
  );
}

export const CodeRow = memo(CodeRowView);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.base,
    padding: spacing.base,
    paddingRight: spacing.md,
  },
  words: { flex: 1 },
  name: { fontFamily: fonts.medium, textAlign: "left" },
});
