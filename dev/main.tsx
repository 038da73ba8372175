import "./desk/fonts.css";
import "./desk/desk.css";
import "./panel/panel.css";

import type { ReactNode } from "react";
import { createRoot } from "react-dom/client";

import { App } from "#/app/App";
import { startRoust } from "#/app/startRoust";
import type { Device } from "#/core/device/Device";

import { withFaults } from "../test/phone/faults";
import { browserFiles, downloads } from "./browser/files";
import { connectInput } from "./browser/input";
import { markLanguage, translationFetched } from "./browser/language";
import { loadHandset } from "./browser/loadHandset";
import { phoneApi } from "./browser/phoneApi";
import { browserSounds } from "./browser/sounds";
import { connectSpeaker } from "./browser/speaker";
import { browserCamera } from "./camera/browserCamera";
import { Lens } from "./camera/Lens";
import { keepFocus } from "./desk/keepFocus";
import { PhoneSafeArea } from "./desk/PhoneSafeArea";
import { SystemLayer } from "./desk/SystemLayer";
import { ButtonControls } from "./panel/ButtonControls";
import { CameraControls } from "./panel/CameraControls";
import { DataControls } from "./panel/DataControls";
import { LanguageControls } from "./panel/LanguageControls";
import { MotionControls } from "./panel/MotionControls";
import { Panel } from "./panel/Panel";
import { PermissionControls } from "./panel/PermissionControls";
import { Readout } from "./panel/Readout";
import { TimeControls } from "./panel/TimeControls";
import { VoiceControls } from "./panel/VoiceControls";

declare global {
  interface Window {
    phone: typeof phone;
  }
}

function element(id: string): HTMLElement {
  return document.getElementById(id) as HTMLElement;
}

function mount(id: string, content: ReactNode): void {
  createRoot(element(id), { identifierPrefix: id }).render(content);
}

const handset = loadHandset();
const lens = new Lens();
const failingCalls = new Set<string>();
const phone = phoneApi(handset, lens, failingCalls);
window.phone = phone;

connectInput(handset);
keepFocus(element("screen"));
markLanguage(element("app"));

const device: Device = {
  scheduler: handset.scheduler,
  clock: handset.clock,
  languages: handset.languages,
  permissions: handset.permissions,
  display: handset.display,
  assistant: handset.assistant,
  feedback: connectSpeaker(handset),
  sounds: browserSounds(handset),
  motion: handset.motion,
  camera: browserCamera(lens),
  sharing: downloads,
  files: browserFiles,
  randomness: {
    secureBytes: async (count) => crypto.getRandomValues(new Uint8Array(count)),
  },
  storage: handset.storageOver({
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
  }),
  log: { error: console.warn },
};
const store = await startRoust(withFaults(device, failingCalls));
await translationFetched(handset);

mount(
  "app",
  <PhoneSafeArea screen={element("screen")}>
    <App store={store} />
  </PhoneSafeArea>,
);
mount("system", <SystemLayer handset={handset} />);
mount(
  "panel",
  <Panel>
    <Readout handset={handset} />
    <DataControls handset={handset} store={store} />
    <TimeControls handset={handset} />
    <ButtonControls handset={handset} />
    <MotionControls handset={handset} />
    <CameraControls lens={lens} store={store} />
    <VoiceControls />
    <LanguageControls handset={handset} />
    <PermissionControls handset={handset} />
  </Panel>,
);
