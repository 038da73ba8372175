export { openStepAtom } from "#/atoms/ring";
