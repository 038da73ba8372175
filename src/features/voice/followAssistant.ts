import { atom } from "jotai";
import pLimit from "p-limit";

import type { Store } from "#/atoms/device";
import { toastAtom } from "#/atoms/toast";
import type { VoiceRequest } from "#/core/device/Assistant";
import type { Device } from "#/core/device/Device";
import { t } from "#/core/i18n";
import { createRetry } from "#/core/time/retry";
import { MINUTE_MS } from "#/core/time/units";

import { applyRequestAtom, type Reply } from "./applyRequest";

/** What the user has yet to be shown, by the id of its request. */
export const repliesAtom = atom<ReadonlyMap<string, Reply>>(new Map());

/**
 * Sets each alarm as soon as it is asked for, in a ring or with no screen too.
 * Only the reply waits for a screen: see `useVoiceReplies`.
 */
export function followAssistant(
  store: Store,
  { assistant, clock, log }: Device,
): void {
  const queue = pLimit(1);
  const retry = createRetry(clock, takeRequests, MINUTE_MS);
  let unsavedId: string | null = null;

  async function apply(request: VoiceRequest): Promise<void> {
    const { id } = request;
    const reply = await store.set(applyRequestAtom, request).catch((error) => {
      if (id !== unsavedId) {
        store.set(toastAtom, { text: t("voice.unsaved"), isError: true });
      }
      unsavedId = id;
      throw error;
    });
    if (reply.type === "set") assistant.settle(id);
    store.set(repliesAtom, (replies) => new Map(replies).set(id, reply));
  }

  async function applyWaiting(): Promise<void> {
    const replies = store.get(repliesAtom);
    for (const request of assistant.waiting()) {
      if (!replies.has(request.id)) await apply(request);
    }
  }

  function takeRequests(): void {
    queue(applyWaiting).then(retry.stop, (error: unknown) => {
      log.error("Could not apply a voice request", error);
      retry.later();
    });
  }

  assistant.onRequest(takeRequests);
  takeRequests();
}
