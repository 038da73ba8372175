import type { Files } from "../Files";
import { askPicker, type LoadPicker } from "./documentPicker";
import type { Spec } from "./specs/NativeRoustFiles";

export function createFiles(native: Spec, loadPicker?: LoadPicker): Files {
  return {
    async choose() {
      const file = await askPicker(({ pick }) => pick(), loadPicker);
      return (
        file && {
          bytes: file.size,
          readText: (maxBytes) => native.readText(file.uri, maxBytes),
        }
      );
    },
    async saveJson(fileName, text) {
      // The picker can only copy a file that exists.
      const sourceUris = [await native.stageText(text)];
      const saved = await askPicker(
        ({ saveDocuments }) =>
          saveDocuments({ sourceUris, fileName, mimeType: "application/json" }),
        loadPicker,
      );
      // It resolves even when it has copied nothing, and then says so here.
      if (saved?.error) throw new Error(saved.error);
      return saved !== null;
    },
  };
}
