import type { ReactNode } from "react";

import { OBJECT_CLASSES } from "#/models/ObjectClass";
import type { QrCode } from "#/models/QrCode";

import type { Subject } from "../camera/Lens";
import { drawn, printed } from "../camera/subjects";

interface Props {
  codes: QrCode[];
  onChoose(subject: Subject): void;
}

type Choice = [name: string, subject: Subject];

export function SubjectMenu({ codes, onChoose }: Props): ReactNode {
  const choices: Choice[] = [
    ["Nothing", { kind: "room" }],
    ...OBJECT_CLASSES.map(({ name }): Choice => [
      `${name} (scripted)`,
      drawn(name),
    ]),
    ["Kettle (to teach)", drawn("Kettle")],
    ["Bed", drawn("Bed")],
    ["A dark room", { kind: "darkness" }],
    [
      "Shampoo barcode",
      { kind: "code", payload: "2001234567893", format: "ean-13" },
    ],
    ...codes.map((code): Choice => [`Code: ${code.name}`, printed(code)]),
  ];
  return (
    <select
      aria-label="Point at"
      className="subjects"
      value=""
      onChange={({ target }) => onChoose(choices[Number(target.value)]![1])}
    >
      <option value="" hidden>
        Point at…
      </option>
      {choices.map(([name], index) => (
        <option key={index} value={index}>
          {name}
        </option>
      ))}
    </select>
  );
}
