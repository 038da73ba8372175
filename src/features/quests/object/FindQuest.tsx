import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useDevice } from "#/hooks/useDevice";
import { objectClassOf } from "#/models/ObjectClass";
import type { StepOf } from "#/models/QuestStep";

import type { CameraQuestProps } from "../camera/CameraQuestProps";
import { PrivacyNote } from "../camera/PrivacyNote";
import { Viewfinder } from "../camera/Viewfinder";
import { QuestPrompt } from "../components/QuestPrompt";
import { ConfidenceBar } from "./ConfidenceBar";
import { findText } from "./objectLook";
import { confidenceOf } from "./sighting";
import { useSighting } from "./useSighting";

export function FindQuest(
  props: CameraQuestProps<StepOf<"object">>,
): ReactNode {
  const { t } = useTranslation();
  const { ObjectLabeller } = useDevice().camera;
  const target = objectClassOf(props.step.objectClass);
  const [{ confidence, streak }, seeFrame] = useSighting(props);
  // The runner swaps a step whose object is gone.
  if (!target) return null;

  return (
    <>
      <QuestPrompt
        title={findText(target)}
        detail={t(streak > 0 ? "object.almost" : "object.aim")}
      />
      <Viewfinder
        cornerColor={streak > 0 ? "success" : "primary"}
        onEffort={props.onEffort}
        onFailure={props.onUnavailable}
      >
        {(view) => (
          <ObjectLabeller
            {...view}
            onLabels={(labels) => seeFrame(confidenceOf(target, labels))}
          />
        )}
      </Viewfinder>
      <ConfidenceBar name={target.name} confidence={confidence} />
      <PrivacyNote />
    </>
  );
}
