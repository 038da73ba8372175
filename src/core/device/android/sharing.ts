import type { Sharing } from "../Sharing";
import type { Spec } from "./specs/NativeRoustPrinter";

export function createSharing(printer: Spec): Sharing {
  return {
    async share({ name, pngBase64 }) {
      const { default: Share } = await import("react-native-share");
      await Share.open({
        url: `data:image/png;base64,${pngBase64}`,
        type: "image/png",
        filename: name,
        useInternalStorage: true,
        failOnCancel: false,
      });
    },
    print: ({ name, pngBase64 }) => printer.print(name, pngBase64),
  };
}
