import * as v from 'valibot';
import { colorSchema } from '../values/valueSchemas';

const clock = v.pipe(v.string(), v.regex(/^\d\d:\d\d$/));

/** What the widget shows. It is derived from the document, and holds no grades. */
export const snapshotSchema = v.object({
  date: v.string(),
  /** Up to four classes that had not ended at `generatedAt`. */
  items: v.array(
    v.object({
      code: v.string(),
      /** The exam's name, where it is one. */
      exam: v.optional(v.string()),
      /** The class's label and its course's title, where it has either. */
      title: v.optional(v.string()),
      color: colorSchema,
      start: clock,
      end: clock,
      location: v.nullable(v.string()),
    }),
  ),
  /** How many classes follow those in `items`. */
  more: v.number(),
  hasClasses: v.boolean(),
  /** The lines under "No classes today": why there are none, and the next class. */
  note: v.nullable(v.string()),
  generatedAt: v.number(),
});

export type WidgetSnapshot = v.InferOutput<typeof snapshotSchema>;
export type SnapshotItem = WidgetSnapshot['items'][number];
