// `#/…` as tsconfig.json declares it, for the tools that do not read that file.
const path = require("node:path");

const { compilerOptions } = require("../tsconfig.json");

const [[alias, [folder]]] = Object.entries(compilerOptions.paths);

module.exports = {
  pattern: `^${alias.replace("*", "(.*)")}$`,
  target: path.join(__dirname, "..", folder.replace("*", "$1")),
};
