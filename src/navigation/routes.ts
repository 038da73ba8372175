export type StackRoutes = {
  Welcome: undefined;
  Tabs: undefined;
  /** `copyOf` is the id of an alarm to duplicate. `date` is local, as YYYY-MM-DD. */
  Editor: { alarmId?: string; copyOf?: string; date?: string };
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
