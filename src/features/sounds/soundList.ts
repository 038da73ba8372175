import { t } from "#/core/i18n";
import { NAMED_IN_A_ROW, namesText } from "#/core/text/listText";
import { isolated } from "#/core/text/userText";
import { SECOND_MS } from "#/core/time/units";
import { twoDigits } from "#/core/time/wallClock";
import { type OwnSound, SOUND_IDS } from "#/models/Sound";

export interface ListedSound {
  id: string;
  name: string;
  detail: string;
}

/** The built-in sounds from gentle to brutal, then the user's own. */
export function soundList(ownSounds: OwnSound[]): ListedSound[] {
  return [
    ...SOUND_IDS.map((id) => ({
      id,
      name: t(`sounds.${id}.name`),
      detail: t(`sounds.${id}.feel`),
    })),
    ...ownSounds.map(({ id, name, durationMs }) => ({
      id,
      name,
      detail: t("sounds.own", { length: lengthText(durationMs) }),
    })),
  ];
}

/** "A, B and C", in the order of the list. */
export function soundNames(ids: string[], ownSounds: OwnSound[]): string {
  const chosen = soundList(ownSounds).filter(({ id }) => ids.includes(id));
  return namesText(
    chosen.map(({ name }) => isolated(name)),
    NAMED_IN_A_ROW,
  );
}

function lengthText(durationMs: number): string {
  const seconds = Math.max(1, Math.round(durationMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}
