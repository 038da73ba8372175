import { useAtomValue } from "jotai";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { savedThingsAtom } from "#/atoms/saved";
import type {
  CameraFailure,
  FrameLabel,
  Look,
  ModelViewProps,
} from "#/core/device/Camera";
import { SECOND_MS } from "#/core/time/units";
import { confidenceOf } from "#/core/vision/confidence";
import { recogniserOf } from "#/core/vision/embeddings";
import { fitsHeadline } from "#/features/belongings/names";
import { useDevice } from "#/hooks/useDevice";
import type { ObjectClass } from "#/models/ObjectClass";
import type { StepOf } from "#/models/QuestStep";
import type { Thing } from "#/models/Thing";
import { PrivacyNote } from "#/ui/camera/PrivacyNote";
import { useQuarterTurns } from "#/ui/camera/useMotion";
import { Prompt } from "#/ui/components/Prompt";

import { QuestViewfinder } from "../camera/QuestViewfinder";
import { useDeviceCallback } from "../runner/useDeviceCallback";
import { ConfidenceBar } from "./ConfidenceBar";
import { findText, isThing, nameOf, targetOf } from "./targets";
import { type SightingProps, useSighting } from "./useSighting";

/** As much of a quest's props as both the runner and a trial can give. */
interface Props extends SightingProps {
  step: StepOf<"object">;
  onEffort?(): void;
  onUnavailable(failure: CameraFailure): void;
}

export function FindQuest(props: Props): ReactNode {
  const { t } = useTranslation();
  const target = targetOf(props.step, useAtomValue(savedThingsAtom));
  const [{ confidence, streak }, seeFrame] = useSighting(props);
  const [isDark, setIsDark] = useState(false);
  const reading = {
    periodMs: SECOND_MS,
    quarterTurns: useQuarterTurns(),
    onConfidence: seeFrame,
  };
  // The runner swaps a step whose object is gone.
  if (!target) return null;

  const advice = isDark ? "object.dark" : "object.aim";
  return (
    <>
      <Prompt
        title={
          fitsHeadline(target.name)
            ? findText(target)
            : t("object.own.findYours")
        }
        detail={t(streak > 0 ? "object.almost" : advice)}
      />
      <QuestViewfinder
        cornerColor={streak > 0 ? "success" : "primary"}
        onEffort={props.onEffort}
        onFailure={props.onUnavailable}
      >
        {(view) =>
          isThing(target) ? (
            <ThingCamera
              {...view}
              {...reading}
              target={target}
              onDark={setIsDark}
            />
          ) : (
            <ClassCamera {...view} {...reading} target={target} />
          )
        }
      </QuestViewfinder>
      <ConfidenceBar name={nameOf(target)} confidence={confidence} />
      <PrivacyNote />
    </>
  );
}

interface CameraProps<Target> extends ModelViewProps {
  target: Target;
  onConfidence(confidence: number): void;
}

function ClassCamera({
  target,
  onConfidence,
  ...view
}: CameraProps<ObjectClass>): ReactNode {
  const { ObjectLabeller } = useDevice().camera;
  const onLabels = useDeviceCallback((labels: FrameLabel[]) =>
    onConfidence(confidenceOf(target, labels)),
  );
  return <ObjectLabeller {...view} onLabels={onLabels} />;
}

function ThingCamera({
  target,
  onConfidence,
  onDark,
  ...view
}: CameraProps<Thing> & { onDark(isDark: boolean): void }): ReactNode {
  const { ThingReader } = useDevice().camera;
  const confidenceIn = useMemo(() => recogniserOf(target), [target]);
  const onLook = useDeviceCallback((look: Look) => {
    onDark(look.isDark);
    onConfidence(confidenceIn(look));
  });
  return <ThingReader {...view} onLook={onLook} />;
}
