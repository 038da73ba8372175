import type { BundlePhone } from "../BundlePhone";
import { type Engine, lenient } from "./Engine";
import { SAFE_AREA } from "./Fabric";
import { withConstants } from "./reactNativeModules";

export const DRAWN_PNG = "iVBORw0KGgo=";

/** The TurboModules of the libraries that Roust uses. */
export function libraryModules(engine: Engine, phone: BundlePhone): object {
  const { disk, files } = phone;

  return {
    RNAsyncStorage: {
      getValues: async (_database: string, keys: string[]) =>
        keys.map((key) => ({ key, value: disk.get(key) ?? null })),
      setValues: async (_database: string, entries) =>
        entries.forEach(({ key, value }) => disk.set(key, value)),
    },
    RNCSafeAreaContext: withConstants({ initialWindowMetrics: SAFE_AREA }),
    // Its user picks the newest file, and saves under the name that is offered.
    RNDocumentPicker: {
      async pick() {
        const [uri, content] = [...files].at(-1);
        const name = uri.split("/").at(-1);
        return [
          { uri, name, size: Buffer.byteLength(content), nativeType: null },
        ];
      },
      saveDocument: async ({ fileName, sourceUris: [source] }) => ({
        source,
        uri: `content://files/${fileName}`,
      }),
      async writeDocuments({ source, uri }) {
        files.set(uri, files.get(source));
        return [{ uri, error: null }];
      },
    },
    RNGestureHandlerModule: lenient({
      getModuleId: () => 0,
      installUIRuntimeBindings: () => true,
    }),
    RNLocalize: {
      getLocales: () => engine.copyIn(phone.languages.map(localeOf)),
    },
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async (url: string) => url.startsWith("data:"),
      async open(options: object) {
        phone.record("share", [options]);
        return { success: true };
      },
    },
    RNSModule: lenient({}),
    RNSVGSvgViewModule: {
      toDataURL: (_tag: number, _size: object, answer: (png: string) => void) =>
        answer(DRAWN_PNG),
    },
  };
}

function localeOf(languageTag: string): object {
  const { language, region } = new Intl.Locale(languageTag).maximize();
  return {
    languageTag,
    languageCode: language,
    countryCode: region,
    isRTL: false,
  };
}
