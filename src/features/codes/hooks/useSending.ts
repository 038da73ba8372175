import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type Svg from "react-native-svg";

import type { Sharing } from "#/core/device/Sharing";
import { useDevice } from "#/hooks/useDevice";

import { fileNameOf, PAPER } from "../services/paper";

interface Sending {
  error: string | undefined;
  send(way: keyof Sharing): Promise<void>;
}

/** Hands the drawing, as a PNG, to the share sheet or to a printer. */
export function useSending(drawing: Svg | null, name: string): Sending {
  const { t } = useTranslation();
  const { sharing, log } = useDevice();
  const isEncoding = useRef(false);
  const [error, setError] = useState<string>();

  async function send(way: keyof Sharing): Promise<void> {
    if (!drawing || isEncoding.current) return;
    setError(undefined);
    isEncoding.current = true;
    const pngBase64 = await new Promise<string>((resolve) =>
      drawing.toDataURL(resolve, PAPER),
    );
    isEncoding.current = false;
    try {
      await sharing[way]({ name: fileNameOf(name), pngBase64 });
    } catch (cause) {
      log.error(`Could not ${way} a code`, cause);
      setError(t(`codes.printout.${way}Failed`));
    }
  }

  return { error, send };
}
