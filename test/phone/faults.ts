import type { Device } from "#/core/device/Device";

/** The same device, on which each call named in the set throws. */
export function withFaults(device: Device, failing: Set<string>): Device {
  const parts = Object.entries(device).map(([partName, part]) => [
    partName,
    new Proxy(part as object, {
      get(_part, method: string) {
        const name = `${partName}.${method}`;
        const value: unknown = Reflect.get(part, method);
        if (failing.has(name)) return fail;
        // A capital marks a component, whose identity must not change.
        const isMethod = typeof value === "function" && /^[a-z]/.test(method);
        return isMethod ? value.bind(part) : value;
      },
    }),
  ]);
  return Object.fromEntries(parts);
}

function fail(): never {
  throw new Error("This call was made to fail");
}
