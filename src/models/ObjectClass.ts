import catalogue from "./objectClasses.json";

export type ObjectClass = (typeof catalogue)[number];

export const OBJECT_CLASSES: ObjectClass[] = catalogue;

export function objectClassOf(key: string): ObjectClass | undefined {
  return OBJECT_CLASSES.find((entry) => entry.key === key);
}

export function isAliasOf({ aliases }: ObjectClass, label: string): boolean {
  return aliases.some((alias) => alias.toLowerCase() === label.toLowerCase());
}
