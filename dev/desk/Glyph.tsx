import glyphs from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";
import type { ReactNode } from "react";

import type { IconName } from "#/ui/components/Icon";

export function Glyph({ name }: { name: IconName }): ReactNode {
  return (
    <i
      aria-hidden
      className="glyph"
      data-glyph={String.fromCodePoint(glyphs[name])}
    />
  );
}
