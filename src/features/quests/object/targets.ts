import { t } from "#/core/i18n";
import { isolated } from "#/core/text/userText";
import { isRecognisable } from "#/core/vision/embeddings";
import { type ObjectClass, objectClassOf } from "#/models/ObjectClass";
import { OWN_THING, type StepOf } from "#/models/QuestStep";
import type { Thing } from "#/models/Thing";

/** Any object of a class, or the user's own thing. */
export type Target = ObjectClass | Thing;

export function isThing(target: Target): target is Thing {
  return "embedding" in target;
}

/** Undefined if it is gone, or was taught to another model. */
export function targetOf(
  step: StepOf<"object">,
  things: Thing[],
): Target | undefined {
  return step.objectClass === OWN_THING
    ? things.find((thing) => thing.id === step.thingId && isRecognisable(thing))
    : objectClassOf(step.objectClass);
}

export function nameOf(target: Target): string {
  return isThing(target)
    ? isolated(target.name)
    : t(`object.classes.${target.key}.name`);
}

/** As in "Find a cup". */
export function findText(target: Target): string {
  return isThing(target)
    ? t("object.own.find", { name: nameOf(target) })
    : t(`object.classes.${target.key}.find`);
}
