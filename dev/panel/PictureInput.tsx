import type { ReactNode } from "react";

import { Glyph } from "../desk/Glyph";

/** A file input that looks like the panel's buttons. */
export function PictureInput(props: { onChoose(file: File): void }): ReactNode {
  return (
    <span className="file">
      <button inert aria-hidden>
        <Glyph name="image-outline" />
        Picture file
      </button>
      <input
        type="file"
        accept="image/*"
        aria-label="Picture file"
        onChange={({ target }) => {
          const [file] = target.files ?? [];
          if (file) props.onChoose(file);
          // So that the same file can be chosen again.
          target.value = "";
        }}
      />
    </span>
  );
}
