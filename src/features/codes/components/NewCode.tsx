import { useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScannedCode } from "#/core/device/Camera";
import type { QrCode } from "#/models/QrCode";
import { OverlayPage } from "#/ui/components/OverlayPage";
import { Row } from "#/ui/components/Row";
import { Sheet } from "#/ui/components/Sheet";

import { createCodeAtom, registerCodeAtom } from "../services/codeActions";
import { CodeCapture } from "./CodeCapture";
import { CodeNameSheet } from "./CodeNameSheet";

type Way = "scan" | "print";

interface Props {
  onDone(code: QrCode, way: Way): void;
  onClose(): void;
}

/** Every step from "New code" to a stored one, over the screen that asked for it. */
export function NewCode({ onDone, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const createCode = useSetAtom(createCodeAtom);
  const registerCode = useSetAtom(registerCodeAtom);
  const [way, setWay] = useState<Way>();
  const [scanned, setScanned] = useState<ScannedCode>();

  if (!way) {
    return (
      <Sheet title={t("codes.new")} onClose={onClose}>
        <Row
          tiled
          icon="barcode-scan"
          title={t("codes.capture.title")}
          detail={t("codes.capture.detail")}
          onPress={() => setWay("scan")}
        />
        <Row
          tiled
          icon="printer-outline"
          title={t("codes.make.title")}
          detail={t("codes.make.detail")}
          onPress={() => setWay("print")}
        />
      </Sheet>
    );
  }
  if (way === "print") {
    return (
      <CodeNameSheet
        title={t("codes.new")}
        action={t("codes.make.action")}
        onSubmit={async (name) => onDone(await createCode(name), way)}
        onClose={onClose}
      />
    );
  }
  if (!scanned) {
    return (
      <OverlayPage title={t("codes.new")} onClose={onClose}>
        <CodeCapture onNew={setScanned} onKnown={(code) => onDone(code, way)} />
      </OverlayPage>
    );
  }
  return (
    <CodeNameSheet
      title={t("codes.capture.done")}
      action={t("common.save")}
      content={scanned}
      onSubmit={async (name) => onDone(await registerCode(name, scanned), way)}
      onClose={onClose}
    />
  );
}
