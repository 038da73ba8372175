import * as v from "valibot";

import { idSchema, instantSchema } from "./fields";

export const MAX_THINGS = 20;

/** An object that the user taught the Object quest. No frame is kept. */
export const thingSchema = v.object({
  id: idSchema,
  name: v.pipe(v.string(), v.nonEmpty()),
  /** The embedder that made it. Another one's numbers mean something else. */
  model: v.string(),
  /** Two hex digits for each of the embedder's numbers. */
  embedding: v.pipe(v.string(), v.regex(/^[0-9a-f]+$/i)),
  createdAt: instantSchema,
});

export type Thing = v.InferOutput<typeof thingSchema>;
