import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { savedCodesAtom } from "#/atoms/saved";
import type { ScannedCode } from "#/core/device/Camera";
import { isolated } from "#/core/text/userText";
import { useDevice } from "#/hooks/useDevice";
import { isSameCode, MAX_PAYLOAD_LENGTH, type QrCode } from "#/models/QrCode";
import { CameraAlert } from "#/ui/camera/CameraAlert";
import { CameraGate } from "#/ui/camera/CameraGate";
import { PrivacyNote } from "#/ui/camera/PrivacyNote";
import { Viewfinder } from "#/ui/camera/Viewfinder";
import { Button } from "#/ui/components/Button";
import { Prompt } from "#/ui/components/Prompt";
import { spacing } from "#/ui/tokens";

import { useSteadyRead } from "../hooks/useSteadyRead";

interface Props {
  onNew(content: ScannedCode): void;
  /** The user settled for a code that is registered already. */
  onKnown(code: QrCode): void;
}

/** Fills a page that reads a code to register. A refused one leaves the camera open. */
export function CodeCapture({ onNew, onKnown }: Props): ReactNode {
  const { t } = useTranslation();
  const { camera, feedback } = useDevice();
  const codes = useAtomValue(savedCodesAtom);
  const [refusal, setRefusal] = useState<{ text: string; known?: QrCode }>();

  function refusalOf(read: ScannedCode): typeof refusal {
    if (read.payload === "") return { text: t("codes.capture.noText") };
    if (read.payload.length > MAX_PAYLOAD_LENGTH) {
      return { text: t("codes.capture.tooLong") };
    }
    const known = codes.find((code) => isSameCode(code, read));
    if (!known) return;
    const name = isolated(known.name);
    return { text: t("codes.capture.known", { name }), known };
  }

  const onScan = useSteadyRead((read) => {
    const refused = refusalOf(read);
    feedback.haptic(refused ? "failure" : "success");
    setRefusal(refused);
    if (!refused) onNew(read);
  });
  const known = refusal?.known;

  return (
    <CameraGate>
      {(onFailure) => (
        <>
          <Prompt
            title={t("codes.capture.prompt")}
            detail={t("codes.capture.advice")}
          />
          <Viewfinder
            cornerColor="primary"
            message={
              refusal && <CameraAlert text={refusal.text} isError={!known} />
            }
            onFailure={onFailure}
          >
            {(view) => <camera.CodeScanner {...view} onScan={onScan} />}
          </Viewfinder>
          {known ? (
            <Button
              tone="tonal"
              label={t("codes.capture.useKnown")}
              onPress={() => onKnown(known)}
              style={styles.use}
            />
          ) : (
            <PrivacyNote />
          )}
        </>
      )}
    </CameraGate>
  );
}

const styles = StyleSheet.create({
  use: { marginTop: spacing.base, marginHorizontal: spacing.sm },
});
