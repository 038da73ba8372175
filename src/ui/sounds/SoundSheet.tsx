import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SOUND_IDS, type SoundId } from "#/models/Sound";

import { Icon } from "../components/Icon";
import { IconButton } from "../components/IconButton";
import { Sheet } from "../components/Sheet";
import { Text } from "../components/Text";
import { Touchable } from "../components/Touchable";
import { colors, radius, spacing } from "../tokens";
import { useAudition } from "./useAudition";

interface Props {
  title: string;
  soundId: SoundId;
  volume: number;
  onChange(soundId: SoundId): void;
  onClose(): void;
}

export function SoundSheet({
  title,
  soundId,
  volume,
  onChange,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [playing, play] = useAudition(volume);
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {SOUND_IDS.map((id) => {
          const name = t(`sounds.${id}.name`);
          const isPlaying = id === playing;
          return (
            <View key={id} style={styles.row}>
              <Touchable
                role="radio"
                aria-checked={id === soundId}
                onPress={() => {
                  onChange(id);
                  onClose();
                }}
                style={styles.choice}
              >
                {id === soundId ? (
                  <Icon name="radiobox-marked" color="primary" />
                ) : (
                  <Icon name="radiobox-blank" />
                )}
                <View style={styles.words}>
                  <Text>{name}</Text>
                  <Text variant="caption" color="muted">
                    {t(`sounds.${id}.feel`)}
                  </Text>
                </View>
              </Touchable>
              <IconButton
                icon={isPlaying ? "stop" : "play"}
                color={isPlaying ? "onPrimary" : "onSecondaryContainer"}
                label={t(isPlaying ? "sounds.stop" : "sounds.listen", { name })}
                onPress={() => play(isPlaying ? null : id)}
                style={isPlaying ? styles.playing : styles.listen}
              />
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingRight: spacing.xs,
  },
  choice: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.base,
    paddingHorizontal: spacing.base,
    paddingVertical: 10,
    borderRadius: radius.medium,
  },
  words: { flex: 1 },
  listen: { backgroundColor: colors.secondaryContainer },
  playing: { backgroundColor: colors.primary },
});
