import { type ReactNode, useState } from "react";

import { Glyph } from "../desk/Glyph";
import { useIsFramed } from "../desk/useIsFramed";

/** Beside the phone on a wide window, and behind a handle on a narrow one. */
export function Panel({ children }: { children: ReactNode }): ReactNode {
  const isFramed = useIsFramed();
  const [unfolded, setUnfolded] = useState(false);
  return (
    <>
      {!isFramed && (
        <button
          className="handle"
          aria-label="Phone controls"
          aria-expanded={unfolded}
          onClick={() => setUnfolded(!unfolded)}
        >
          <Glyph name={unfolded ? "chevron-up" : "chevron-down"} />
        </button>
      )}
      {(isFramed || unfolded) && (
        <div className="panel">
          <header>
            <h1>Dev phone</h1>
            <p>
              The real app, on a phone that you control. Turn your sound on.
            </p>
          </header>
          {children}
        </div>
      )}
    </>
  );
}
