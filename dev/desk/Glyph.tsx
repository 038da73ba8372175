import glyphs from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";
import type { ReactNode } from "react";

export type GlyphName = keyof typeof glyphs;

export function Glyph({ name }: { name: GlyphName }): ReactNode {
  return (
    <i
      aria-hidden
      className="glyph"
      data-glyph={String.fromCodePoint(glyphs[name])}
    />
  );
}
