export type { Languages } from "./Device";
