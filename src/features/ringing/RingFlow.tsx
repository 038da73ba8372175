import { useAtomValue } from "jotai";
import { type ReactNode, useEffect } from "react";
import { Keyboard } from "react-native";

import { ringSessionAtom, sendRingEventAtom } from "#/atoms/ring";
import { useBackButton } from "#/hooks/useBackButton";

import { GoodMorningScreen } from "./screens/GoodMorningScreen";
import { QuestScreen } from "./screens/QuestScreen";
import { RingingScreen } from "./screens/RingingScreen";
import { SunriseScreen } from "./screens/SunriseScreen";

/** The screen follows the session. Nothing navigates into this flow or out. */
export function RingFlow(): ReactNode {
  const session = useAtomValue(ringSessionAtom);
  const send = useAtomValue(sendRingEventAtom);
  useBackButton(() => {
    if (session?.state === "dismissed") {
      send({ type: "closed", sessionId: session.id });
    }
    return true;
  });
  useEffect(() => Keyboard.dismiss(), []);

  switch (session?.state) {
    case "pre":
      return <SunriseScreen session={session} />;
    case "ringing":
      return <RingingScreen key={session.id} session={session} />;
    case "questing":
      return <QuestScreen key={session.id} session={session} />;
    case "dismissed":
      return <GoodMorningScreen session={session} />;
    default:
      return null;
  }
}
