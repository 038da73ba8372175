// Holds each Kotlin module against the Java class that codegen made for it.
import { basename } from "node:path";

import { captures, fault, filesIn, KOTLIN, read } from "./sources";

const KOTLIN_TYPES: Record<string, string> = {
  void: "Unit",
  boolean: "Boolean",
  double: "Double",
};

/** From `@Nullable Double level` to `Double?`. */
function kotlinType(declaration: string): string {
  const [type = ""] = declaration.replace("@Nullable", "").trim().split(" ");
  const mark = declaration.includes("@Nullable") ? "?" : "";
  return (KOTLIN_TYPES[type] ?? type) + mark;
}

function generated(java: string): string[] {
  return captures(java, /public abstract (.+) (\w+)\((.*)\);/g).map(
    ([result = "", name, parameters = ""]) =>
      `${name}(${parameters.split(",").map(kotlinType)}): ${kotlinType(result)}`,
  );
}

function overridden(kotlin: string): string[] {
  return captures(kotlin, /override fun (\w+)\(([^)]*)\)(?:: (\S+))?/g).map(
    ([name, parameters = "", result = "Unit"]) =>
      `${name}(${captures(parameters, /: ([\w?]+)/g)}): ${result}`,
  );
}

const registry = read(`${KOTLIN}/modules/RoustPackage.kt`);
let count = 0;

for (const path of filesIn(process.argv[2] ?? "", /\.java$/)) {
  const spec = basename(path, ".java");
  const module = spec.replace(/NativeRoust(\w+)Spec/, "$1Module");
  const java = read(path);
  const kotlin = read(`${KOTLIN}/modules/${module}.kt`);

  if (!kotlin.includes(`${spec}(context)`)) fault(`${module} is no ${spec}`);
  if (!registry.includes(`${spec}.NAME to ::${module}`)) {
    fault(`RoustPackage lacks ${module}`);
  }
  for (const method of generated(java)) {
    count += 1;
    if (!overridden(kotlin).includes(method)) {
      fault(`${module} does not override ${method}`);
    }
  }
  for (const [emit] of captures(kotlin, /\b(emit\w+)\(/g)) {
    if (!java.includes(` ${emit}(`)) fault(`${spec} has no ${emit}`);
  }
}

if (count === 0) fault("Codegen made no methods");
console.log(`${count} generated methods`);
