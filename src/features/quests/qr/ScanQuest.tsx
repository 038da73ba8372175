import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { savedCodesAtom } from "#/atoms/saved";
import { ScanPrompt } from "#/features/codes/components/ScanPrompt";
import { useScan } from "#/features/codes/hooks/useScan";
import { useDevice } from "#/hooks/useDevice";
import { codeOf, type QrCode } from "#/models/QrCode";
import type { StepOf } from "#/models/QuestStep";
import { CameraAlert } from "#/ui/camera/CameraAlert";
import { PrivacyNote } from "#/ui/camera/PrivacyNote";

import { QuestViewfinder } from "../camera/QuestViewfinder";
import type { QuestProps } from "../QuestKind";
import { useDeviceCallback } from "../runner/useDeviceCallback";

type Props = QuestProps<StepOf<"qr">>;

export function ScanQuest(props: Props): ReactNode {
  const code = codeOf(props.step, useAtomValue(savedCodesAtom));
  // The runner swaps a step whose code is gone.
  return code && <Search {...props} code={code} />;
}

function Search({
  code,
  onEffort,
  onComplete,
  onUnavailable,
}: Props & { code: QrCode }): ReactNode {
  const { t } = useTranslation();
  const { CodeScanner } = useDevice().camera;
  const scan = useScan(code, { onMatch: onComplete, onNewWrongCode: onEffort });
  const onScan = useDeviceCallback(scan.onScan);

  return (
    <>
      <ScanPrompt code={code} />
      <QuestViewfinder
        cornerColor={scan.isWrong ? "error" : "primary"}
        message={scan.isWrong && <CameraAlert text={t("codes.wrong")} />}
        onEffort={onEffort}
        onFailure={onUnavailable}
      >
        {(view) => <CodeScanner {...view} onScan={onScan} />}
      </QuestViewfinder>
      <PrivacyNote />
    </>
  );
}
