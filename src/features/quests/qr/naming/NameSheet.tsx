import { type ReactNode, useState } from "react";

import { DiscardQuestion } from "#/ui/components/DiscardQuestion";
import { Sheet } from "#/ui/components/Sheet";

import { NameForm, type NameFormProps } from "./NameForm";

interface Props extends Omit<NameFormProps, "onEdit"> {
  title: string;
  onClose(): void;
}

export function NameSheet({ title, onClose, ...form }: Props): ReactNode {
  const [hasChanges, setHasChanges] = useState(false);
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Sheet
        title={title}
        onClose={hasChanges ? () => setAsking(true) : onClose}
      >
        <NameForm {...form} onEdit={setHasChanges} />
      </Sheet>
      {asking && (
        <DiscardQuestion onDiscard={onClose} onKeep={() => setAsking(false)} />
      )}
    </>
  );
}
