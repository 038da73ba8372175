import type { LocalDate } from "#/core/time/wallClock";
import type { AlarmDefinition } from "#/models/Alarm";

export type StackRoutes = {
  Welcome: undefined;
  Tabs: undefined;
  Editor: {
    alarmId?: string;
    /** A new alarm for this day. */
    date?: LocalDate;
    /** The alarm's dates have all passed, so it opens asking for a new one. */
    needsDate?: boolean;
    /** What a voice assistant asked for in a new alarm. */
    preset?: Partial<AlarmDefinition>;
  };
  Mornings: undefined;
  Code: { codeId: string };
  DefaultChain: undefined;
  About: undefined;
  Credits: undefined;
};

export type TabRoutes = {
  Alarms: undefined;
  Codes: undefined;
  Settings: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
