import fc from "fast-check";
import { setUpTests } from "react-native-reanimated";

setUpTests();
fc.configureGlobal({ seed: 20270107 });

// react-native-sortables gives Reanimated the dependency lists that only its web
// build needs. The same warning about our own code still shows.
const FROM_SORTABLES = /reanimated\/src\/hook\/.*\n.*react-native-sortables/;
const { warn } = console;
console.warn = (message, ...rest) => {
  const isSortables =
    /Dependencies should only be used on the web/.test(message) &&
    FROM_SORTABLES.test(new Error().stack);
  if (!isSortables) warn(message, ...rest);
};
