import type { ReactNode } from "react";

import { IdleNotice } from "./IdleNotice";

/** What the ring session has to tell someone who is in the middle of a quest. */
export function QuestNotices(): ReactNode {
  return <IdleNotice />;
}
