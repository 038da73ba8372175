import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDevice } from "#/hooks/useDevice";
import type { QrCode } from "#/models/QrCode";
import { CameraAlert } from "#/ui/camera/CameraAlert";
import { CameraGate } from "#/ui/camera/CameraGate";
import { PrivacyNote } from "#/ui/camera/PrivacyNote";
import { Verdict } from "#/ui/camera/Verdict";
import { Viewfinder } from "#/ui/camera/Viewfinder";
import { OverlayPage } from "#/ui/components/OverlayPage";

import { useScan } from "../hooks/useScan";
import { originOf } from "../services/codeLook";
import { ScanPrompt } from "./ScanPrompt";

interface Props {
  code: QrCode;
  onClose(): void;
}

/** Scans a code by the morning's rule, and says how it went. */
export function CodeTrial(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <OverlayPage
      title={t(`codes.${originOf(props.code)}.test`)}
      onClose={props.onClose}
    >
      <Attempt {...props} />
    </OverlayPage>
  );
}

function Attempt({ code, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { camera, feedback } = useDevice();
  const [hasPassed, setHasPassed] = useState(false);
  const { isWrong, onScan } = useScan(code, {
    onMatch() {
      feedback.haptic("success");
      setHasPassed(true);
    },
  });

  return hasPassed ? (
    <Verdict
      icon="check"
      color="success"
      title={t(`codes.${originOf(code)}.works`)}
      detail={t("codes.placeAdvice")}
      action={{ label: t("common.done"), onPress: onClose }}
    />
  ) : (
    <CameraGate>
      {(onFailure) => (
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
      )}
    </CameraGate>
  );
}
