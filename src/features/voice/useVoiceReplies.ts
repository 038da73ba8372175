import { StackActions, useNavigation } from "@react-navigation/native";
import { atom, useAtomValue, useStore } from "jotai";
import { useEffect } from "react";

import { ringFlowShowsAtom } from "#/atoms/ring";
import { toastAtom } from "#/atoms/toast";
import { t } from "#/core/i18n";
import { announceAlarmAtom } from "#/features/alarms/services/alarmActions";
import { useDevice } from "#/hooks/useDevice";
import { MAX_ALARMS } from "#/models/Alarm";

import { repliesAtom } from "./followAssistant";

const dueRepliesAtom = atom((get) =>
  get(repliesAtom).size > 0 && !get(ringFlowShowsAtom)
    ? get(repliesAtom)
    : null,
);

/** Shows what came of each voice request, once no ring covers the caller. */
export function useVoiceReplies(): void {
  const { assistant } = useDevice();
  const navigation = useNavigation();
  const store = useStore();
  const due = useAtomValue(dueRepliesAtom);

  useEffect(() => {
    if (!due) return;
    const replies = store.get(repliesAtom);
    store.set(repliesAtom, new Map());
    for (const [requestId, reply] of replies) {
      assistant.settle(requestId);
      if (reply.type === "set") {
        store.set(announceAlarmAtom, reply.alarmId);
      } else if (reply.type === "noTime") {
        // Pushed, so that an editor that is already open keeps its draft.
        const preset = reply.details;
        navigation.dispatch(StackActions.push("Editor", { preset }));
      } else {
        const text = t(`voice.refused.${reply.reason}`, { limit: MAX_ALARMS });
        store.set(toastAtom, { text, isError: true });
      }
    }
  }, [due, assistant, navigation, store]);
}
