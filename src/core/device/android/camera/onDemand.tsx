import { type ComponentType, lazy, type ReactNode, Suspense } from "react";
import { ErrorBoundary } from "react-error-boundary";

import type { CameraViewProps } from "#/core/device/Camera";

/**
 * Loads a view, and the native libraries behind it, when it is first shown. If
 * it throws, the camera fails and the ringing screen lives.
 */
export function onDemand<Props extends CameraViewProps>(
  load: () => Promise<(props: Props) => ReactNode>,
): ComponentType<Props> {
  const View = lazy(async () => ({ default: await load() }));

  return function OnDemand(props) {
    return (
      <ErrorBoundary
        fallback={null}
        onError={(cause) => props.onFailure("cameraFailed", cause)}
      >
        <Suspense>
          <View {...props} />
        </Suspense>
      </ErrorBoundary>
    );
  };
}
