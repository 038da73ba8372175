import type { ReactNode } from "react";

import { DAY_MS } from "#/core/time/units";

import type { Handset } from "../../test/phone/Handset";
import { useHandset } from "../desk/useHandset";
import { Control, Group, Toggle } from "./controls";

export function ButtonControls({ handset }: { handset: Handset }): ReactNode {
  useHandset(handset);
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
      <Control
        icon="power"
        label="Off for a day"
        onClick={() => phone.reboot(DAY_MS)}
      />
      <Toggle
        label="Internet call"
        on={handset.memory.call === "internet"}
        onChange={(on) => phone.setCall(on ? "internet" : "none")}
      />
    </Group>
  );
}
