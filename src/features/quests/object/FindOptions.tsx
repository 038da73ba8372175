import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { savedThingsAtom } from "#/atoms/saved";
import { ThingChooser } from "#/features/things/components/ThingChooser";
import { OWN_THING, type StepOf, targetIdOf } from "#/models/QuestStep";
import { Button } from "#/ui/components/Button";
import { spacing } from "#/ui/tokens";

import type { OptionsProps } from "../QuestKind";
import { FindTrial } from "./FindTrial";
import { ObjectPicker } from "./ObjectPicker";
import { nameOf, targetOf } from "./targets";

export function FindOptions({
  step,
  onChange,
}: OptionsProps<StepOf<"object">>): ReactNode {
  const { t } = useTranslation();
  const { id, type } = step;
  const target = targetOf(step, useAtomValue(savedThingsAtom));
  const [open, setOpen] = useState<"things" | "trial" | null>(null);
  const close = (): void => setOpen(null);

  return (
    <View style={styles.options}>
      <ObjectPicker
        chosen={target}
        onChoose={(objectClass) => onChange({ id, type, objectClass })}
        onOwnThing={() => setOpen("things")}
      />
      <Button
        tone="tonal"
        icon="camera-outline"
        label={t("object.try.action")}
        disabled={!target}
        onPress={() => setOpen("trial")}
      />
      {open === "things" && (
        <ThingChooser
          chosenId={targetIdOf(step)}
          onChoose={(thingId) =>
            onChange({ id, type, objectClass: OWN_THING, thingId })
          }
          onClose={close}
        />
      )}
      {open === "trial" && target && (
        <FindTrial step={step} name={nameOf(target)} onClose={close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md, marginBottom: spacing.sm },
});
