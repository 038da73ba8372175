export type StackRoutes = {
  Tabs: undefined;
  Editor: { alarmId?: string };
};

export type TabRoutes = {
  Alarms: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
