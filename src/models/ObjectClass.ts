import catalogue from "./objectClasses.json";

export interface ObjectClass {
  key: "cup" | "bottle" | "toothbrush" | "sink" | "toilet" | "plant";
  /** Its label in a frame. The screens translate the key. */
  name: string;
  aliases: string[];
  /** The detector's number for it, and for what it is often taken for. */
  classId: number;
  relatedIds: number[];
  /** The detector's score that is 0.7 sure. */
  matchScore: number;
}

export const OBJECT_CLASSES = catalogue as ObjectClass[];

export function objectClassOf(key: string): ObjectClass | undefined {
  return OBJECT_CLASSES.find((entry) => entry.key === key);
}

export function isAliasOf({ aliases }: ObjectClass, label: string): boolean {
  return aliases.some((alias) => alias.toLowerCase() === label.toLowerCase());
}
