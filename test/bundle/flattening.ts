// Which views Android keeps, as React Native's ViewShadowNode.cpp decides it.
import type { ViewNode } from "./runtime/Fabric";
import { nameOf } from "./views";

type Props = ViewNode["props"];

/** The events in `ViewEvents`, which `onLayout` and the key events are not among. */
const TOUCH_EVENT =
  /^on(Pointer|Touch|Click|Responder|\w*ShouldSetResponder|ShouldBlockNativeResponder)/;
const SILENT_ROLES = ["none", "presentation"];

const isVisibleColour = (argb: unknown): boolean =>
  Math.abs(Number(argb)) >= 2 ** 24 || Number(argb) < 0;
const isFilled = (list: unknown): boolean => Boolean(list?.length);
const differs = (value: unknown, usual: unknown): boolean =>
  (value ?? usual) !== usual;

/** Such a view is kept, with its children inside it. */
function formsStackingContext(props: Props): boolean {
  return Boolean(
    props.collapsable === false ||
    ["box-only", "none"].includes(props.pointerEvents) ||
    props.nativeID ||
    props.accessible ||
    differs(props.opacity, 1) ||
    (differs(props.zIndex, null) && props.position !== "static") ||
    props.display === "none" ||
    differs(props.overflow, "visible") ||
    Object.keys(props).some((key) => TOUCH_EVENT.test(key) && props[key]) ||
    isVisibleColour(props.shadowColor) ||
    props.accessibilityElementsHidden ||
    props.accessibilityViewIsModal ||
    differs(props.importantForAccessibility, "auto") ||
    props.removeClippedSubviews ||
    differs(props.cursor, "auto") ||
    isFilled(props.filter) ||
    differs(props.mixBlendMode, "normal") ||
    props.isolation === "isolate" ||
    props.elevation ||
    isFilled(props.experimental_accessibilityOrder),
    // A transform counts too, but not once an animation has brought it to rest.
  );
}

/** Such a view is kept, but its children are moved out beside it. */
function formsView(props: Props): boolean {
  return Boolean(
    isVisibleColour(props.backgroundColor) ||
    Object.keys(props).some(
      (key) => /^border\w*Width$/.test(key) && props[key] !== null,
    ) ||
    props.testID ||
    isFilled(props.boxShadow) ||
    isFilled(props.experimental_backgroundImage) ||
    props.nativeBackgroundAndroid ||
    props.nativeForegroundAndroid ||
    props.focusable ||
    props.needsOffscreenAlphaCompositing ||
    props.renderToHardwareTextureAndroid ||
    props.screenReaderFocusable ||
    props.outlineWidth,
  );
}

function meaningsOf(props: Props): string[] {
  const role = props.role ?? props.accessibilityRole;
  return [
    differs(props.accessibilityLiveRegion, "none") && "live region",
    props.accessibilityLabel && "label",
    role && !SILENT_ROLES.includes(role) && `role ${role}`,
  ].filter(Boolean);
}

/** Describes each live region, label or role that TalkBack would never get. */
export function lostToFlattening(
  nodes: ViewNode[],
  parent: Props = {},
): string[] {
  return nodes.flatMap((node) => {
    const { name, props, children } = node;
    const meanings = meaningsOf(props);
    const isKept =
      meanings.length === 0 ||
      name !== "RCTView" ||
      parent.collapsableChildren === false ||
      formsStackingContext(props) ||
      (formsView(props) && children.length === 0);
    const inside = lostToFlattening(children, props);
    if (isKept) return inside;
    const view = `"${nameOf(node).slice(0, 60)}"`;
    return [
      `Android flattens ${view}, and loses its ${meanings.join(" and ")}. Give it collapsable={false} or accessible.`,
      ...inside,
    ];
  });
}
