import {
  Component,
  type ComponentType,
  lazy,
  type ReactNode,
  Suspense,
} from "react";

import type { CameraViewProps } from "#/core/device/Camera";

/**
 * Loads a view, and the native libraries behind it, when it is first shown. If
 * it throws, the camera fails and the ringing screen lives.
 */
export function onDemand<Props extends CameraViewProps>(
  load: () => Promise<(props: Props) => ReactNode>,
): ComponentType<Props> {
  const View = lazy(async () => ({ default: await load() }));

  return class CameraBoundary extends Component<Props> {
    state = { failed: false };

    static getDerivedStateFromError(): { failed: boolean } {
      return { failed: true };
    }

    componentDidCatch(): void {
      this.props.onFailure("cameraFailed");
    }

    render(): ReactNode {
      if (this.state.failed) return null;
      return (
        <Suspense>
          <View {...(this.props as Props)} />
        </Suspense>
      );
    }
  };
}
