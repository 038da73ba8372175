import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  CameraTrial,
  type TrialListeners,
} from "#/features/belongings/CameraTrial";
import { useDevice } from "#/hooks/useDevice";
import type { QrCode } from "#/models/QrCode";
import { CameraAlert } from "#/ui/camera/CameraAlert";
import { PrivacyNote } from "#/ui/camera/PrivacyNote";
import { Viewfinder } from "#/ui/camera/Viewfinder";

import { useScan } from "../hooks/useScan";
import { originOf } from "../services/codeLook";
import { ScanPrompt } from "./ScanPrompt";

interface Props {
  code: QrCode;
  onClose(): void;
}

/** Scans a code by the morning's rule, and says how it went. */
export function CodeTrial({ code, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const origin = originOf(code);
  return (
    <CameraTrial
      title={t(`codes.${origin}.test`)}
      passed={{
        title: t(`codes.${origin}.works`),
        detail: t("codes.placeAdvice"),
      }}
      onClose={onClose}
    >
      {(listeners) => <Attempt code={code} {...listeners} />}
    </CameraTrial>
  );
}

function Attempt({
  code,
  onPass,
  onFailure,
}: TrialListeners & { code: QrCode }): ReactNode {
  const { t } = useTranslation();
  const { camera } = useDevice();
  const { isWrong, onScan } = useScan(code, { onMatch: onPass });

  return (
    <>
      <ScanPrompt code={code} />
      <Viewfinder
        cornerColor={isWrong ? "error" : "primary"}
        message={isWrong && <CameraAlert text={t("codes.wrong")} />}
        onFailure={onFailure}
      >
        {(view) => <camera.CodeScanner {...view} onScan={onScan} />}
      </Viewfinder>
      <PrivacyNote />
    </>
  );
}
