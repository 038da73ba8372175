import { type ReactNode, useEffect, useEffectEvent } from "react";
import { Camera } from "react-native-vision-camera";

import type { ObjectLabellerProps } from "#/core/device/Camera";
import { watchObjects } from "#/core/vision/watchObjects";

import { loadDetector } from "./loadDetector";
import { takeFrame } from "./takeFrame";
import { useBackCamera } from "./useBackCamera";

export function objectLabellerOver(
  modelUrl: () => Promise<string>,
): (props: ObjectLabellerProps) => ReactNode {
  return function ObjectLabeller(props) {
    const { camera, streaming, nativeProps } = useBackCamera(props);
    const onLabels = useEffectEvent(props.onLabels);
    const onFailure = useEffectEvent(props.onFailure);

    useEffect(() => {
      const preview = camera.current;
      if (!streaming || !preview) return;
      return watchObjects({
        loadDetector: async () => loadDetector(await modelUrl()),
        takeFrame: () => takeFrame(preview),
        onLabels: (labels) => onLabels(labels),
        onFailure: (failure) => onFailure(failure),
      });
    }, [camera, streaming]);

    return <Camera {...nativeProps} />;
  };
}
