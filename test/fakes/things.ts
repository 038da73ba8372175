import { likenessOf, normalised } from "#/core/vision/embeddings";

let made = 0;

/** Numbers that are the same for one word, and unrelated for another. */
function numbersFor(word) {
  let seed = [...word].reduce(
    (sum, letter) => (sum * 31 + letter.codePointAt(0)) % 99991,
    1,
  );
  return Float32Array.from(
    { length: 1024 },
    () => (seed = (seed * 48271 + 1) % 0x7fffffff) / 0x7fffffff - 0.5,
  );
}

/** What the embedder makes of a thing from one side. Two sides are about 0.8 alike. */
export function lookAt(name, side = 0, fields = {}) {
  const particular = numbersFor(`${name} from side ${side}`);
  const view = numbersFor(name).map((value, at) => value + particular[at] / 2);
  return { embeddings: [normalised(view)], isDark: false, ...fields };
}

export const looksRound = (name, count = 12) =>
  Array.from({ length: count }, (_, side) => lookAt(name, side + 1));

export const A_WALL = { embeddings: [], isDark: false };

export const aThing = (name, fields = {}) => ({
  id: `thing-${++made}`,
  name,
  ...likenessOf(looksRound(name, 3)),
  createdAt: "2027-01-01T00:00:00.000Z",
  ...fields,
});

export const findThing = (thing) => ({
  id: `find-thing-${++made}`,
  type: "object",
  objectClass: "own",
  thingId: thing.id,
});
