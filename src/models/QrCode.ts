import * as v from "valibot";

import { idSchema, instantSchema } from "./fields";

export const MAX_CODES = 100;
export const MAX_CODE_NAME_LENGTH = 30;

export const qrCodeSchema = v.object({
  id: idSchema,
  name: v.pipe(v.string(), v.nonEmpty()),
  payload: v.pipe(v.string(), v.regex(/^wq:[0-9a-f]{32}$/i)),
  createdAt: instantSchema,
});

export type QrCode = v.InferOutput<typeof qrCodeSchema>;
