import "./tonePicker.css";

import { flushSync } from "react-dom";
import { createRoot } from "react-dom/client";

import type { PickedSound } from "#/core/device/Sounds";

import type { Handset } from "../../test/phone/Handset";

const TONES = Object.entries(
  import.meta.glob<string>("../../test/fixtures/sounds/*.{mp3,ogg,wav,flac}", {
    eager: true,
    query: "?no-inline",
    import: "default",
  }),
).map(([path, uri]) => ({
  uri,
  name: path.replace(/^.*\/|\.\w+$/g, ""),
  bytes: null,
}));

/** Stands in for Android's chooser of alarm tones, which a ring closes too. */
export function pickTone(handset: Handset): Promise<PickedSound | null> {
  const dialog = document.body.appendChild(document.createElement("dialog"));
  dialog.className = "tone-picker";
  dialog.ariaLabel = "Alarm sounds";
  const root = createRoot(dialog);
  flushSync(() =>
    root.render(
      <form method="dialog">
        <h2>{dialog.ariaLabel}</h2>
        {TONES.map(({ name }) => (
          <button key={name} value={name}>
            {name}
          </button>
        ))}
        <button>Cancel</button>
      </form>,
    ),
  );
  dialog.showModal();
  const subscriptions = [
    handset.alarms.changed.listen((rings) => rings && dialog.close()),
    handset.display.onBack(() => {
      dialog.close();
      return true;
    }),
  ];

  return new Promise((resolve) => {
    dialog.onclose = () => {
      subscriptions.forEach((cancel) => cancel());
      root.unmount();
      dialog.remove();
      resolve(TONES.find(({ name }) => name === dialog.returnValue) ?? null);
    };
  });
}
