import { useState } from "react";
import type Svg from "react-native-svg";

import type { Sharing } from "../../../../core/device/Sharing";
import { t } from "../../../../core/i18n";
import { useDevice } from "../../../../hooks/useDevice";
import { fileNameOf, PAPER } from "./paper";

interface Sending {
  /** False until the picture is drawn, and while it is being turned into a PNG. */
  isReady: boolean;
  error: string | undefined;
  send(way: keyof Sharing): Promise<void>;
}

/** Hands the drawing, as a PNG, to the share sheet or to a printer. */
export function useSending(drawing: Svg | null, name: string): Sending {
  const { sharing } = useDevice();
  const [isEncoding, setIsEncoding] = useState(false);
  const [error, setError] = useState<string>();

  async function send(way: keyof Sharing): Promise<void> {
    setError(undefined);
    setIsEncoding(true);
    const pngBase64 = await new Promise<string>((resolve) =>
      drawing?.toDataURL(resolve, PAPER),
    );
    setIsEncoding(false);
    await sharing[way]({ name: fileNameOf(name), pngBase64 }).catch(() =>
      setError(t(`qr.printout.${way}Failed`)),
    );
  }

  return { isReady: drawing !== null && !isEncoding, error, send };
}
