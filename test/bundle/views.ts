import type { ViewNode } from "./runtime/Fabric";

/** A whole name, or a pattern for part of one. */
export type Name = string | RegExp;

const isHidden = ({ props }: ViewNode): boolean =>
  props.display === "none" ||
  props.importantForAccessibility === "no-hide-descendants" ||
  props.activityState === 0;

function reachableChildren(node: ViewNode): ViewNode[] {
  // A native stack shows only its top screen.
  const from = node.name === "RNSScreenStack" ? -1 : 0;
  return node.children.slice(from).filter((child) => !isHidden(child));
}

/** The views that TalkBack can get to, each before its children. */
export function reachable(nodes: ViewNode[]): ViewNode[] {
  return nodes.flatMap((node) => [node, ...reachable(reachableChildren(node))]);
}

function textOf(node: ViewNode): string {
  const { accessibilityLabel, text } = node.props;
  const between = node.name.endsWith("Text") ? "" : " ";
  return String(
    accessibilityLabel ??
      text ??
      reachableChildren(node).map(textOf).join(between),
  );
}

/** A view's label, or else the text in it. */
export const nameOf = (node: ViewNode): string =>
  textOf(node)
    .replace(/\p{Bidi_Control}/gu, "")
    .replace(/\s+/g, " ")
    .trim();

export const hasName = (node: ViewNode, name: Name): boolean =>
  typeof name === "string" ? nameOf(node) === name : name.test(nameOf(node));

export const isSpoken = ({ name, props }: ViewNode): boolean =>
  name === "RCTText" || Boolean(props.accessibilityLabel);

export const isControl = ({ props }: ViewNode): boolean =>
  Boolean(props.accessible && props.focusable) &&
  !props.accessibilityState?.disabled;

export const isField = ({ name }: ViewNode): boolean =>
  name === "AndroidTextInput";
