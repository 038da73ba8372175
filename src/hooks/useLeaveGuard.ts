import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";

export interface LeaveGuard {
  hasChanges: boolean;
  /** Goes back without asking. */
  leave(): void;
  isLeaving(): boolean;
}

export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  // Not state, which would draw the whole form again just before it goes.
  const isLeaving = useRef(false);

  function leave(): void {
    if (isLeaving.current) return;
    isLeaving.current = true;
    navigation.goBack();
  }

  return { hasChanges, leave, isLeaving: () => isLeaving.current };
}
