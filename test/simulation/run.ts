import { simulate } from "./simulate";

const [mornings = 100_000, seed = 1] = process.argv
  .slice(2)
  .map((text) => Number(text.replace(/[,_]/g, "")));

if (![mornings, seed].every(Number.isSafeInteger) || mornings < 1) {
  console.error(
    "Usage: npm run simulate -- [mornings] [seed], in whole numbers",
  );
  process.exit(2);
}

const grouped = (number) => number.toLocaleString("en");

// With a trace, standard output is Replay.kt's.
const isTraced = process.env.ROUST_TRACE === "1";
const report = isTraced ? console.error : console.log;
const trace = [];
const onTrace = isTraced ? (line) => trace.push(line) : undefined;
// It stops reading once it has reported a difference.
process.stdout.on("error", () => process.exit(1));

async function onProgress(lived) {
  await new Promise((sent) =>
    process.stdout.write(trace.splice(0).join(""), sent),
  );
  if (lived % 10_000 === 0) report(`${grouped(lived)} so far`);
}

report(`Living ${grouped(mornings)} mornings from seed ${seed}`);
simulate({ mornings, seed, onProgress, onTrace }).then(
  (counts) => {
    report();
    for (const what of Object.keys(counts).sort()) {
      report(`${grouped(counts[what]).padStart(9)}  ${what}`);
    }
    report(`\nEvery promise held (${Math.round(process.uptime())} s).`);
  },
  (error) => {
    console.error(`Broken. ${error.message}`);
    process.exitCode = 1;
  },
);
