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
});
