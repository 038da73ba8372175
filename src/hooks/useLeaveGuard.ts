import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

export interface LeaveGuard {
  /** The user tried to leave with changes, and has not answered yet. */
  asking: boolean;
  stay(): void;
  /** Goes back without asking. */
  leave(): void;
}

export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  // Not state, which would draw the whole form again just before it goes.
  const isLeaving = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeaving.current) navigation.dispatch(data.action);
    else setAsking(true);
  });

  function leave(): void {
    if (isLeaving.current) return;
    isLeaving.current = true;
    setAsking(false);
    navigation.goBack();
  }

  return { asking, stay: () => setAsking(false), leave };
}
