import { t } from "#/core/i18n";
import type { ObjectClass } from "#/models/ObjectClass";
import type { IconName } from "#/ui/components/Icon";

const ICONS: Record<string, IconName> = {
  cup: "coffee-outline",
  bottle: "bottle-soda-classic-outline",
  toothbrush: "toothbrush",
  sink: "faucet",
  toilet: "toilet",
  plant: "sprout-outline",
};

export function iconOf({ key }: ObjectClass): IconName {
  return ICONS[key] ?? "cube-outline";
}

/** As in "Find a cup". */
export function findText(target: ObjectClass): string {
  const name = target.name.toLowerCase();
  return t(/^[aeiou]/.test(name) ? "object.findBeforeVowel" : "object.find", {
    name,
  });
}
