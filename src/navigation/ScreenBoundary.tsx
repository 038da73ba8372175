import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { useDevice } from "#/hooks/useDevice";

import { ErrorScreen } from "./ErrorScreen";

interface Props {
  /** Names the screen in the device's log. */
  name: string;
  /** How to leave, for a screen that covers another. */
  onBack?: () => void;
  children: ReactNode;
}

/** Logs a screen's failure and offers another try. Nothing outside it is lost. */
export function ScreenBoundary({ name, onBack, children }: Props): ReactNode {
  const { log } = useDevice();
  return (
    <ErrorBoundary
      onError={(error) => log.error(`The ${name} screen failed`, error)}
      fallback={<ErrorScreen onBack={onBack} />}
    >
      {children}
    </ErrorBoundary>
  );
}
