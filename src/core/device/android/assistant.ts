import type { Assistant, VoiceRequest } from "../Assistant";
import { cancelOf } from "./cancelOf";
import type { Spec } from "./specs/NativeRoustAssistant";

/** Codegen cannot import our types, so `VoiceRequests.kt` vouches for the shape. */
export function createAssistant(native: Spec): Assistant {
  return {
    waiting: () => native.waiting() as VoiceRequest[],
    settle: (id) => native.settle(id),
    onRequest: (listener) => cancelOf(native.onRequest(listener)),
  };
}
