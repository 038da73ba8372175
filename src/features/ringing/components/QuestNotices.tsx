import type { ReactNode } from "react";

import { IdleNotice } from "./IdleNotice";
import { VolumeNotice } from "./VolumeNotice";

/** What the ring session has to tell someone who is in the middle of a quest. */
export function QuestNotices(): ReactNode {
  return (
    <>
      <VolumeNotice />
      <IdleNotice />
    </>
  );
}
