import type { ReactNode } from "react";

import { ENGLISH, TRANSLATIONS } from "#/core/i18n/translations";

import type { Handset } from "../../test/phone/Handset";
import { useHandset } from "../desk/useHandset";
import { Group } from "./controls";

/** Arabic shows what a phone gets when Roust lacks its language. */
const OFFERED = [ENGLISH, ...Object.keys(TRANSLATIONS), "ar"];

export function LanguageControls({ handset }: { handset: Handset }): ReactNode {
  useHandset(handset);
  const [first = ENGLISH] = handset.memory.languages;
  const names = new Intl.DisplayNames(ENGLISH, { type: "language" });
  return (
    <Group title="Language">
      <select
        aria-label="Phone language"
        value={first}
        onChange={(event) => window.phone.setLocale(event.target.value)}
      >
        {[...new Set([...OFFERED, first])].map((tag) => (
          <option key={tag} value={tag}>
            {names.of(tag)}
          </option>
        ))}
      </select>
    </Group>
  );
}
