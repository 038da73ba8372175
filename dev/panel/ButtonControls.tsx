import type { ReactNode } from "react";

import { Control, Group } from "./controls";

export function ButtonControls(): ReactNode {
  const { phone } = window;
  return (
    <Group title="Buttons">
      <Control
        icon="arrow-left"
        label="Back"
        onClick={() => phone.press("back")}
      />
      <Control
        icon="home-outline"
        label="Home"
        onClick={() => phone.press("home")}
      />
      <Control
        icon="volume-minus"
        label="Volume down"
        onClick={() => phone.press("volumeDown")}
      />
      <Control icon="lock-outline" label="Lock" onClick={phone.lock} />
      <Control
        icon="close-octagon-outline"
        label="Kill the app"
        onClick={() => location.reload()}
      />
      <Control icon="restart" label="Reboot" onClick={phone.reboot} />
    </Group>
  );
}
