const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

const alias = require("./scripts/sourceAlias");

const SOURCE = new RegExp(alias.pattern);
const ICONS = "@react-native-vector-icons/material-design-icons";

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Gradle ships the icon font. Paper imports the entry that would ship it again.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name === ICONS ? `${ICONS}/static` : name.replace(SOURCE, alias.target),
        platform,
      ),
  },
  server: {
    // A debug build would fetch each `import()` at first use, and so lose the
    // camera quests whenever Metro is out of reach.
    rewriteRequestUrl: (url) => url.replace(/\blazy=true\b/, "lazy=false"),
  },
});
