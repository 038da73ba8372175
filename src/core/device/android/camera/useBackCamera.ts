import {
  type RefObject,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from "react";
import { AppState, StyleSheet } from "react-native";
import type {
  CameraRef,
  CameraViewProps as NativeProps,
} from "react-native-vision-camera";

import type { CameraViewProps } from "#/core/device/Camera";
import type { Cancel } from "#/core/device/Device";

import { cancelOf } from "../cancelOf";

interface BackCamera {
  camera: RefObject<CameraRef | null>;
  streaming: boolean;
  nativeProps: NativeProps;
}

function onAppStateChange(listener: () => void): Cancel {
  return cancelOf(AppState.addEventListener("change", listener));
}

export function useBackCamera(props: CameraViewProps): BackCamera {
  const { torch, onFailure } = props;
  const camera = useRef<CameraRef>(null);
  const [streaming, setStreaming] = useState(false);
  const inForeground = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState !== "background",
  );

  // The torchMode prop would report a missing flash as a failure of the camera.
  useEffect(() => {
    if (!streaming) return;
    camera.current?.controller
      ?.setTorchMode(torch ? "on" : "off")
      .catch(() => undefined);
  }, [streaming, torch]);

  return {
    camera,
    streaming: streaming && inForeground,
    nativeProps: {
      ref: camera,
      device: "back",
      isActive: inForeground,
      style: StyleSheet.absoluteFill,
      // A TextureView, which can fade in and have round corners.
      implementationMode: "compatible",
      onPreviewStarted: () => setStreaming(true),
      onPreviewStopped: () => setStreaming(false),
      onError: (cause) => onFailure("cameraFailed", cause),
    },
  };
}
