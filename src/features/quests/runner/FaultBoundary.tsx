import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { useDevice } from "#/hooks/useDevice";

interface Props {
  /** What failed, for the device's log. */
  name: string;
  fallback?: ReactNode;
  /** The children get another try when one of these changes. */
  resetKeys?: unknown[];
  onFault?(): void;
  children: ReactNode;
}

/** Keeps a fault in one part of the morning from taking down the rest. */
export function FaultBoundary({
  name,
  fallback = null,
  onFault,
  ...props
}: Props): ReactNode {
  const { log } = useDevice();
  return (
    <ErrorBoundary
      {...props}
      fallback={fallback}
      onError={(error) => {
        log.error(`${name} failed`, error);
        onFault?.();
      }}
    />
  );
}
