export type StackRoutes = {
  Tabs: undefined;
  Editor: { alarmId?: string };
  Code: { codeId: string };
};

export type TabRoutes = {
  Alarms: undefined;
  Codes: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
