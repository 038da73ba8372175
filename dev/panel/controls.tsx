import type { ReactNode } from "react";

import { Glyph, type GlyphName } from "../desk/Glyph";

export function Group(props: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <section className="group">
      <h2>{props.title}</h2>
      <div className="controls">{props.children}</div>
    </section>
  );
}

interface ControlProps {
  icon?: GlyphName;
  label: string;
  disabled?: boolean;
  onClick(): void;
}

export function Control({
  icon,
  label,
  disabled,
  onClick,
}: ControlProps): ReactNode {
  return (
    <button disabled={disabled} onClick={() => onClick()}>
      {icon && <Glyph name={icon} />}
      {label}
    </button>
  );
}

interface ToggleProps {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

export function Toggle({ label, on, onChange }: ToggleProps): ReactNode {
  return (
    <button aria-pressed={on} onClick={() => onChange(!on)}>
      <Glyph name={on ? "check-circle" : "circle-outline"} />
      {label}
    </button>
  );
}
