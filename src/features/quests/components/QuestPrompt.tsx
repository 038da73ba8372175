import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsCompact } from "../../../hooks/useIsCompact";
import { Text } from "../../../ui/components/Text";
import { spacing } from "../../../ui/tokens";

interface Props {
  title: string;
  detail: string;
}

/** What to do, at the top of a quest. Screen readers hear it change. */
export function QuestPrompt({ title, detail }: Props): ReactNode {
  const marginTop = useIsCompact() ? 0 : spacing.lg;
  return (
    <View aria-live="polite" style={{ marginTop }}>
      <Text role="heading" variant="headline" centered>
        {title}
      </Text>
      <Text variant="lead" color="muted" centered maxFontSizeMultiplier={1.5}>
        {detail}
      </Text>
    </View>
  );
}
