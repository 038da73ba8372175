import fc from "fast-check";
import { setUpTests } from "react-native-reanimated";

setUpTests();
fc.configureGlobal({ seed: 20270107 });

// As React Native sets it. Without it, libraries take Jest for a web server.
Object.defineProperty(globalThis, "navigator", {
  value: { product: "ReactNative" },
});
