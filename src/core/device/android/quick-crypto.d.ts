declare module "react-native-quick-crypto/lib/module/random" {
  export { randomBytes } from "react-native-quick-crypto";
}
