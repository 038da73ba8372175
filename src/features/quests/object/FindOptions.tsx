import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { objectClassOf } from "#/models/ObjectClass";
import type { StepOf } from "#/models/QuestStep";
import { Button } from "#/ui/components/Button";
import { spacing } from "#/ui/tokens";

import { CameraTrial } from "../camera/CameraTrial";
import type { OptionsProps } from "../QuestKind";
import { FindQuest } from "./FindQuest";
import { ObjectPicker } from "./ObjectPicker";

export function FindOptions({
  step,
  onChange,
}: OptionsProps<StepOf<"object">>): ReactNode {
  const { t } = useTranslation();
  const target = objectClassOf(step.objectClass);
  const [trying, setTrying] = useState(false);

  return (
    <View style={styles.options}>
      <ObjectPicker
        chosenKey={step.objectClass}
        onChoose={(objectClass) => onChange({ ...step, objectClass })}
      />
      <Button
        tone="tonal"
        icon="camera-outline"
        label={t("object.try.action")}
        disabled={!target}
        onPress={() => setTrying(true)}
      />
      {trying && target && (
        <CameraTrial
          title={t("object.try.action")}
          Quest={FindQuest}
          step={step}
          success={{
            title: t("object.try.title", { name: target.name }),
            detail: t("object.try.detail"),
          }}
          onClose={() => setTrying(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md, marginBottom: spacing.sm },
});
