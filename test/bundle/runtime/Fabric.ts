import { type Engine, lenient } from "./Engine";

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const SAFE_AREA = {
  frame: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};

/** Nothing is laid out. Whatever asks is as wide as the window, and this high. */
const ANY_HEIGHT = 140;
const DEFAULT_PRIORITY = 0;
const DISCRETE_PRIORITY = 1;

type Props = Record<string, unknown>;

/** A shadow node, with its props as native code gets them. */
export interface ViewNode {
  tag: number;
  name: string;
  props: Props;
  children: ViewNode[];
  /** React's handle, which events are addressed to. */
  instance: unknown;
}

/** Stands in for `nativeFabricUIManager`, with a plain tree. */
export class Fabric {
  roots: ViewNode[] = [];
  /** Called after each commit. */
  onCommit = (): void => {};
  private dispatch = (
    _instance: unknown,
    _type: string,
    _event: Props,
  ): void => {};
  private priority = DEFAULT_PRIORITY;
  private readonly mountedTags = new Set<number>();

  constructor(private readonly engine: Engine) {
    const clone = (
      node: ViewNode,
      changes: Props,
      children: ViewNode[],
    ): ViewNode => ({
      ...node,
      props: { ...node.props, ...changes },
      children: [...children],
    });
    engine.global.nativeFabricUIManager = lenient({
      createNode: (
        tag: number,
        name: string,
        _root: number,
        props: Props,
        instance: unknown,
      ) => ({ tag, name, props: props ?? {}, children: [], instance }),
      cloneNodeWithNewChildren: (node: ViewNode) => clone(node, {}, []),
      cloneNodeWithNewProps: (node: ViewNode, changes: Props) =>
        clone(node, changes, node.children),
      cloneNodeWithNewChildrenAndProps: (node: ViewNode, changes: Props) =>
        clone(node, changes, []),
      appendChild: (parent: ViewNode, child: ViewNode) =>
        parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set: ViewNode[], child: ViewNode) => set.push(child),
      completeRoot: (_root: number, set: ViewNode[]) => {
        this.roots = set;
        this.onCommit();
      },
      registerEventHandler: (handler: Fabric["dispatch"]) =>
        (this.dispatch = handler),
      findShadowNodeByTag_DEPRECATED: (tag: number) =>
        this.nodes().find((node) => node.tag === tag),
      unstable_getCurrentEventPriority: () => this.priority,
      unstable_DefaultEventPriority: DEFAULT_PRIORITY,
      unstable_DiscreteEventPriority: DISCRETE_PRIORITY,
    });
  }

  nodes(from: ViewNode[] = this.roots): ViewNode[] {
    return from.flatMap((node) => [node, ...this.nodes(node.children)]);
  }

  fire(node: ViewNode, type: string, event: Props = {}): void {
    const { engine } = this;
    const payload = engine.copyIn({ target: node.tag, ...event });
    this.priority = DISCRETE_PRIORITY;
    engine.guard(() => this.dispatch(node.instance, type, payload));
    this.priority = DEFAULT_PRIORITY;
  }

  /** Tells each view that is new since the last call its size, and returns them. */
  mountNewViews(): ViewNode[] {
    const added = this.nodes().filter(({ tag }) => !this.mountedTags.has(tag));
    for (const node of added) {
      this.mountedTags.add(node.tag);
      if (node.name === "RNCSafeAreaProvider") {
        this.fire(node, "topInsetsChange", SAFE_AREA);
      }
      if (node.props.onLayout) {
        const height =
          node.name === "RCTScrollView" ? WINDOW.height : ANY_HEIGHT;
        this.fire(node, "topLayout", {
          layout: { ...SAFE_AREA.frame, height },
        });
      }
    }
    return added;
  }
}
