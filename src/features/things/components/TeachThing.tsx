import { useSetAtom, useStore } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import uuid from "react-native-uuid";

import { ringFlowShowsAtom } from "#/atoms/ring";
import { toIso } from "#/core/time/units";
import type { Likeness } from "#/core/vision/embeddings";
import { useDevice } from "#/hooks/useDevice";
import type { Thing } from "#/models/Thing";
import { Verdict } from "#/ui/camera/Verdict";
import { DiscardQuestion } from "#/ui/components/DiscardQuestion";
import { OverlayPage } from "#/ui/components/OverlayPage";

import { bedTest, learning } from "../services/sweeps";
import { saveThingAtom } from "../services/thingActions";
import { SweepView } from "./SweepView";
import { ThingNameSheet } from "./ThingNameSheet";

type Stage = "thing" | "name" | "bed" | "confused" | "notSaved" | "learned";

interface Props {
  /** A thing to teach again. It keeps its name and its alarms. */
  known?: Thing;
  onTaught(thingId: string): void;
  onClose(): void;
}

/** Learns a thing, names it, and saves it once the bed has failed to pass for it. */
export function TeachThing({ known, onTaught, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { clock, feedback } = useDevice();
  const store = useStore();
  const saveThing = useSetAtom(saveThingAtom);
  const [stage, setStage] = useState<Stage>("thing");
  const [isLeaving, setIsLeaving] = useState(false);
  const [draft, setDraft] = useState<Thing>(
    () =>
      known ?? {
        id: uuid.v4(),
        name: "",
        model: "",
        embedding: "",
        createdAt: toIso(clock.now()),
      },
  );

  function onLearned(likeness: Likeness): void {
    setDraft({ ...draft, ...likeness });
    setStage(known ? "bed" : "name");
  }

  async function onNamed(name: string): Promise<void> {
    setDraft({ ...draft, name });
    setStage("bed");
  }

  async function save(): Promise<void> {
    try {
      await saveThing(draft);
    } catch {
      return setStage("notSaved");
    }
    feedback.haptic("success");
    setStage("learned");
    onTaught(draft.id);
  }

  function leave(): void {
    const hasWork = stage === "bed" || stage === "notSaved";
    // An alarm needs the camera, and waits for no answer.
    if (hasWork && !store.get(ringFlowShowsAtom)) setIsLeaving(true);
    else onClose();
  }

  return (
    <>
      <OverlayPage title={t("things.teach.title")} onClose={leave}>
        {stage === "thing" && (
          <SweepView
            subject="thing"
            createSweep={learning}
            onDone={onLearned}
          />
        )}
        {stage === "bed" && (
          <SweepView
            subject="bed"
            createSweep={() => bedTest(draft)}
            onDone={(bed) => (bed === "distinct" ? save() : setStage(bed))}
          />
        )}
        {stage === "confused" && (
          <Verdict
            icon="bed-outline"
            color="error"
            title={t("things.teach.confused.title")}
            detail={t("things.teach.confused.detail")}
            action={{
              label: t("things.teach.confused.action"),
              onPress: () => setStage("thing"),
            }}
          />
        )}
        {stage === "notSaved" && (
          <Verdict
            icon="alert-circle-outline"
            color="error"
            title={t("common.notSaved")}
            detail={t("common.notSavedAdvice")}
            action={{ label: t("camera.retry"), onPress: save }}
          />
        )}
        {stage === "learned" && (
          <Verdict
            icon="check"
            color="success"
            title={t("things.teach.learned.title")}
            detail={t("things.teach.learned.detail")}
            action={{ label: t("common.done"), onPress: onClose }}
          />
        )}
      </OverlayPage>
      {stage === "name" && (
        <ThingNameSheet
          title={t("things.name.title")}
          action={t("things.name.next")}
          onSubmit={onNamed}
          onClose={() => setStage("thing")}
        />
      )}
      {isLeaving && (
        <DiscardQuestion
          onDiscard={onClose}
          onKeep={() => setIsLeaving(false)}
        />
      )}
    </>
  );
}
