export { chainError } from "./questKinds";
