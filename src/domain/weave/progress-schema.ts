import { z } from 'zod';

/** Rows are indexes into the steps of `buildWeaveSteps`. */
export const weaveProgressSchema = z.object({
  currentRow: z.int().min(0),
  doneRows: z.array(z.int().min(0)),
  /** Position within the current row. */
  runIndex: z.int().min(0),
  /** The `hashStep` of each step that the indexes refer to. Missing or empty if unknown. */
  stepHashes: z.array(z.int().min(0)).optional(),
});

export type WeaveProgress = z.infer<typeof weaveProgressSchema>;
