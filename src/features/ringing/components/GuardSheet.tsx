import { atom, useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { guardedAlarmIdAtom } from "#/atoms/alarms";
import { ringFlowShowsAtom, sendRingEventAtom } from "#/atoms/ring";
import { savedAlarmsAtom } from "#/atoms/saved";
import { GUARDED_MS } from "#/core/scheduling/guard";
import { MINUTE_MS } from "#/core/time/units";
import type { Alarm } from "#/models/Alarm";
import { Question } from "#/ui/components/Question";

import { useRingTime } from "../hooks/useTimeText";

const guardedAlarmAtom = atom((get) => {
  const alarmId = get(guardedAlarmIdAtom);
  if (alarmId === null) return undefined;
  return get(savedAlarmsAtom).find(({ id }) => id === alarmId);
});

/** Explains each change that "No backing out" refuses, whichever screen tried it. */
export function GuardSheet(): ReactNode {
  const alarm = useAtomValue(guardedAlarmAtom);
  return alarm && <Explanation alarm={alarm} />;
}

function Explanation({ alarm }: { alarm: Alarm }): ReactNode {
  const { t } = useTranslation();
  const send = useAtomValue(sendRingEventAtom);
  const setAlarmId = useSetAtom(guardedAlarmIdAtom);
  const time = useRingTime(alarm);
  const close = (): void => setAlarmId(null);

  // Left open through the ring, it would offer to finish the next day's.
  const ringFlowShows = useAtomValue(ringFlowShowsAtom);
  useEffect(() => {
    if (ringFlowShows) setAlarmId(null);
  }, [ringFlowShows, setAlarmId]);

  return (
    <Question
      title={t("staying.guard.title")}
      detail={[
        t("staying.guard.detail", { time, minutes: GUARDED_MS / MINUTE_MS }),
        t("staying.guard.offer"),
      ].join("\n\n")}
      answers={[
        { label: t("staying.guard.keep"), tone: "tonal", onPress: close },
        {
          label: t("staying.imUp"),
          onPress: () => send({ type: "upEarly", alarmId: alarm.id }),
        },
      ]}
      onClose={close}
    />
  );
}
