import { useAtomValue } from "jotai";
import { type ReactNode, useEffect } from "react";
import { Keyboard } from "react-native";

import { ringSessionAtom, sendRingEventAtom } from "#/atoms/ring";
import { FaultBoundary } from "#/features/quests/runner/FaultBoundary";
import { useBackButton } from "#/hooks/useBackButton";
import type { RingSession } from "#/models/RingSession";

import { useHeartbeat } from "./hooks/useHeartbeat";
import { CheckScreen } from "./screens/CheckScreen";
import { GoodMorningScreen } from "./screens/GoodMorningScreen";
import { PlainScreen } from "./screens/PlainScreen";
import { QuestScreen } from "./screens/QuestScreen";
import { RingingScreen } from "./screens/RingingScreen";
import { SunriseScreen } from "./screens/SunriseScreen";

/** The screen follows the session. Nothing navigates into this flow or out. */
export function RingFlow(): ReactNode {
  const session = useAtomValue(ringSessionAtom);
  const send = useAtomValue(sendRingEventAtom);
  // The session knows what may be closed: "Good morning" and "I'm up".
  useBackButton(() => {
    if (session) send({ type: "closed", sessionId: session.id });
    return true;
  });
  if (!session) return null;

  return (
    <FaultBoundary
      name="A screen of the ringing flow"
      fallback={<PlainScreen session={session} />}
      resetKeys={[session.id, session.state, session.currentStep]}
    >
      <SessionScreen key={session.id} session={session} />
    </FaultBoundary>
  );
}

function SessionScreen({ session }: { session: RingSession }): ReactNode {
  useHeartbeat();
  useEffect(() => Keyboard.dismiss(), []);

  if (session.mode === "check") return <CheckScreen />;
  switch (session.state) {
    case "pre":
      return <SunriseScreen session={session} />;
    case "ringing":
      return <RingingScreen session={session} />;
    case "questing":
      return <QuestScreen session={session} />;
    case "dismissed":
      return <GoodMorningScreen session={session} />;
    case "timedOut":
      return null;
  }
}
