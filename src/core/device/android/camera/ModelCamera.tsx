import { type ReactNode, useEffect } from "react";
import { Camera } from "react-native-vision-camera";
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from "react-native-vision-camera-barcode-scanner";
import useLatestCallback from "use-latest-callback";

import type {
  ModelViewProps,
  ObjectLabellerProps,
  ThingReaderProps,
} from "#/core/device/Camera";
import { embedFrame } from "#/core/vision/embedFrame";
import { labelFrame } from "#/core/vision/labelFrame";
import { DETECTOR, EMBEDDER, type ModelFile } from "#/core/vision/models";
import { type Watch, watchFrames } from "#/core/vision/watchFrames";

import { loadModel } from "./loadModel";
import { takePixels } from "./takePixels";
import { useBackCamera } from "./useBackCamera";

export interface ModelSource {
  /** A model's file:// address. */
  modelUrl(name: string): Promise<string>;
}

export function ObjectLabeller(
  props: ObjectLabellerProps & ModelSource,
): ReactNode {
  return (
    <ModelCamera
      {...props}
      file={DETECTOR}
      read={labelFrame}
      onRead={props.onLabels}
    />
  );
}

export function ThingReader(props: ThingReaderProps & ModelSource): ReactNode {
  return (
    <ModelCamera
      {...props}
      file={EMBEDDER}
      read={embedFrame}
      onRead={props.onLook}
    />
  );
}

interface Props<Reading>
  extends ModelViewProps, ModelSource, Pick<Watch<Reading>, "read" | "onRead"> {
  file: ModelFile;
}

// A new array would build a new scanner, and restart the camera.
const ONE_FORMAT: TargetBarcodeFormat[] = ["ean-8"];

function ModelCamera<Reading>(props: Props<Reading>): ReactNode {
  const { file, modelUrl, periodMs, read, onFrame } = props;
  const { camera, streaming, nativeProps } = useBackCamera(props);
  const quarterTurns = useLatestCallback(() => props.quarterTurns);
  const onRead = useLatestCallback(props.onRead);
  const onFailure = useLatestCallback(props.onFailure);

  // A stalled preview reports nothing, and still gives snapshots of its last
  // picture. Only an output hears of each frame, and a scanner needs no worklet.
  const pulse = useBarcodeScannerOutput({
    barcodeFormats: ONE_FORMAT,
    onBarcodeScanned: () => onFrame(),
    onError: () => onFrame(),
  });

  useEffect(() => {
    const preview = camera.current;
    if (!streaming || !preview) return;
    return watchFrames({
      periodMs,
      loadModel: async () => loadModel(file, await modelUrl(file.name)),
      takeFrame: async () => ({
        rgba: await takePixels(preview),
        quarterTurns: quarterTurns(),
      }),
      read,
      onRead,
      onFailure,
    });
  }, [
    camera,
    streaming,
    file,
    modelUrl,
    periodMs,
    read,
    quarterTurns,
    onRead,
    onFailure,
  ]);

  return <Camera {...nativeProps} outputs={[pulse]} />;
}
