import type { Files } from "../Files";
import type { Spec } from "./specs/NativeRoustFiles";

type Picker = Pick<
  typeof import("@react-native-documents/picker"),
  "pick" | "saveDocuments" | "errorCodes"
>;

export function createFiles(
  native: Spec,
  loadPicker = (): Promise<Picker> => import("@react-native-documents/picker"),
): Files {
  /** Gives null if the user backs out, or if a chooser is open already. */
  async function ask<Answer>(
    open: (picker: Picker) => Promise<[Answer, ...Answer[]]>,
  ): Promise<Answer | null> {
    const picker = await loadPicker();
    const { OPERATION_CANCELED, IN_PROGRESS } = picker.errorCodes;
    return open(picker).then(
      ([answer]) => answer,
      (error: { code?: string }) => {
        if (error.code === OPERATION_CANCELED || error.code === IN_PROGRESS) return null;
        throw error;
      },
    );
  }

  return {
    async choose() {
      const file = await ask(({ pick }) => pick());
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
      const saved = await ask(({ saveDocuments }) =>
        saveDocuments({ sourceUris, fileName, mimeType: "application/json" }),
      );
      // It resolves even when it has copied nothing, and then says so here.
      if (saved?.error) throw new Error(saved.error);
      return saved !== null;
    },
  };
}
