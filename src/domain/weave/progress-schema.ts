import * as v from 'valibot';

const unsignedIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** Rows are indexes into the steps of `buildWeaveSteps`. */
export const weaveProgressSchema = v.object({
  currentRow: unsignedIntegerSchema,
  doneRows: v.array(unsignedIntegerSchema),
  /** Position within the current row. */
  runIndex: unsignedIntegerSchema,
  /** The `hashStep` of each step that the indexes refer to. Missing or empty if unknown. */
  stepHashes: v.optional(v.array(unsignedIntegerSchema)),
});

export type WeaveProgress = v.InferOutput<typeof weaveProgressSchema>;
