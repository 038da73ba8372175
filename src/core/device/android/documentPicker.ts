type Picker = Pick<
  typeof import("@react-native-documents/picker"),
  "pick" | "saveDocuments" | "errorCodes"
>;

export type LoadPicker = () => Promise<Picker>;

/** Opens Android's file chooser. Gives null if the user backs out, or if one is open already. */
export async function askPicker<Answer>(
  open: (picker: Picker) => Promise<[Answer, ...Answer[]]>,
  loadPicker: LoadPicker = () => import("@react-native-documents/picker"),
): Promise<Answer | null> {
  const picker = await loadPicker();
  const { OPERATION_CANCELED, IN_PROGRESS } = picker.errorCodes;
  return open(picker).then(
    ([answer]) => answer,
    (error: { code?: string }) => {
      const { code } = error;
      if (code === OPERATION_CANCELED || code === IN_PROGRESS) return null;
      throw error;
    },
  );
}
