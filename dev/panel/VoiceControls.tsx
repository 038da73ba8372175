import type { ReactNode } from "react";

import type { AlarmExtras } from "../../test/phone/PhoneAssistant";
import { Control, Group } from "./controls";

const PHRASES: Record<string, AlarmExtras> = {
  "“Wake me at six”": { hour: 6, skipUi: true },
  "“Gym, weekdays at 6:30”": {
    hour: 6,
    minutes: 30,
    message: "Gym",
    days: [2, 3, 4, 5, 6],
  },
  "“Set an alarm”": {},
  "Hour 25": { hour: 25 },
};

export function VoiceControls(): ReactNode {
  return (
    <Group title="Voice assistant">
      {Object.entries(PHRASES).map(([phrase, extras]) => (
        <Control
          key={phrase}
          icon="microphone-outline"
          label={phrase}
          onClick={() => window.phone.askForAlarm(extras)}
        />
      ))}
    </Group>
  );
}
