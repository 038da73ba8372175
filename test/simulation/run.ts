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

function onProgress(lived) {
  if (lived % 10_000 === 0) console.log(`${grouped(lived)} so far`);
}

console.log(`Living ${grouped(mornings)} mornings from seed ${seed}`);
simulate({ mornings, seed, onProgress }).then(
  (counts) => {
    console.log();
    for (const what of Object.keys(counts).sort()) {
      console.log(`${grouped(counts[what]).padStart(9)}  ${what}`);
    }
    console.log(`\nEvery promise held (${Math.round(process.uptime())} s).`);
  },
  (error) => {
    console.error(`Broken. ${error.message}`);
    process.exitCode = 1;
  },
);
