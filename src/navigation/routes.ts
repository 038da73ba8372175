export type StackRoutes = {
  Welcome: undefined;
  Tabs: undefined;
  Editor: { alarmId?: string };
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
