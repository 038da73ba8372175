import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { savedThingsAtom } from "#/atoms/saved";
import { isolated } from "#/core/text/userText";
import { isRecognisable } from "#/core/vision/embeddings";
import { usageText, usersOfTargetAtom } from "#/features/belongings/users";
import { MAX_THINGS, type Thing } from "#/models/Thing";
import { Button } from "#/ui/components/Button";
import { IconButton } from "#/ui/components/IconButton";
import { Notice } from "#/ui/components/Notice";
import { ChoiceRow } from "#/ui/components/Row";
import { Sheet } from "#/ui/components/Sheet";

import { mayTeachAgainAtom } from "../services/thingActions";
import { TeachThing } from "./TeachThing";
import { ThingOptions } from "./ThingOptions";

type Page =
  | { kind: "list" }
  | { kind: "teach"; thing?: Thing }
  | { kind: "options"; thing: Thing };

interface Props {
  chosenId?: string;
  onChoose(thingId: string): void;
  onClose(): void;
}

/** The user's things, to choose from and look after. With none yet, it teaches the first. */
export function ThingChooser({
  chosenId,
  onChoose,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const things = useAtomValue(savedThingsAtom);
  const usersOf = useAtomValue(usersOfTargetAtom);
  const mayTeachAgain = useSetAtom(mayTeachAgainAtom);
  const [page, setPage] = useState<Page>({
    kind: things.length > 0 ? "list" : "teach",
  });

  function teachAgain(thing: Thing): void {
    if (mayTeachAgain(thing)) setPage({ kind: "teach", thing });
    else onClose();
  }

  function choose(thing: Thing): void {
    if (!isRecognisable(thing)) return teachAgain(thing);
    onChoose(thing.id);
    onClose();
  }

  if (page.kind === "teach")
    return (
      <TeachThing known={page.thing} onTaught={onChoose} onClose={onClose} />
    );
  if (page.kind === "options") {
    return (
      <ThingOptions
        thing={page.thing}
        onTeachAgain={() => teachAgain(page.thing)}
        onClose={() => setPage({ kind: "list" })}
        onDeleted={onClose}
      />
    );
  }

  const footer =
    things.length < MAX_THINGS ? (
      <Button
        tone="tonal"
        icon="plus"
        label={t("things.new")}
        onPress={() => setPage({ kind: "teach" })}
      />
    ) : (
      <Notice
        compact
        tone="calm"
        icon="information-outline"
        title={t("things.tooMany", { count: MAX_THINGS })}
      />
    );
  return (
    <Sheet title={t("things.title")} footer={footer} onClose={onClose}>
      <View
        collapsable={false}
        role="radiogroup"
        aria-label={t("things.title")}
      >
        {things.map((thing) => (
          <ChoiceRow
            key={thing.id}
            role="radio"
            checked={thing.id === chosenId}
            title={thing.name}
            detail={
              isRecognisable(thing)
                ? usageText(usersOf(thing.id))
                : t("things.outdated")
            }
            onPress={() => choose(thing)}
          >
            <IconButton
              icon="dots-vertical"
              color="muted"
              label={t("things.options", { name: isolated(thing.name) })}
              onPress={() => setPage({ kind: "options", thing })}
            />
          </ChoiceRow>
        ))}
      </View>
    </Sheet>
  );
}
