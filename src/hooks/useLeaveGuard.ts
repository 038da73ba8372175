import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

export interface LeaveGuard {
  /** The user tried to leave with changes, and has not answered yet. */
  asking: boolean;
  stay(): void;
  /** Goes back without asking. */
  leave(): void;
}

export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [phase, setPhase] = useState<"here" | "asking" | "leaving">("here");

  usePreventRemove(hasChanges && phase !== "leaving", () => setPhase("asking"));
  useEffect(() => {
    if (phase === "leaving") navigation.goBack();
  }, [phase, navigation]);

  return {
    asking: phase === "asking",
    stay: () => setPhase("here"),
    leave: () => setPhase("leaving"),
  };
}
