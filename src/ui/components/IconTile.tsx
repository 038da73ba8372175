import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius } from "../tokens";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  small?: boolean;
}

export function IconTile({ icon, small }: Props): ReactNode {
  return (
    <View style={[styles.tile, small && styles.small]}>
      <Icon name={icon} size={small ? 18 : 24} color="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.small,
    backgroundColor: colors.secondaryContainer,
  },
  small: {
    width: 32,
    height: 32,
    borderRadius: 10,
    backgroundColor: colors.raised,
  },
});
