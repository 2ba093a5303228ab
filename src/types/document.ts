/** The data model. Its types are inferred from the schema, so that a field is declared once. */
import type { InferOutput } from 'valibot';
import type {
  courseSchemaFor,
  dayOffSchema,
  meetingSchema,
  SCHEMA_VERSION,
  semesterSchema,
} from '../domain/document/schema';
import type { settingsSchema } from '../domain/document/settingsSchema';

export type Settings = Readonly<InferOutput<typeof settingsSchema>>;
export type Semester = Readonly<InferOutput<typeof semesterSchema>>;
export type Course = Readonly<InferOutput<ReturnType<typeof courseSchemaFor>>>;
export type Meeting = Readonly<InferOutput<typeof meetingSchema>>;
export type DayOff = Readonly<InferOutput<typeof dayOffSchema>>;
export type Scale = Settings['scale'];
export type EarlierCredits = NonNullable<Settings['earlier']>;
export type Category = Course['category'];
export type Color = Course['color'];
export type Weekday = Meeting['weekday'];

/** Everything the app knows: the stored value and the backup file alike. Never mutated. */
export interface Doc {
  readonly schemaVersion: typeof SCHEMA_VERSION;
  readonly settings: Settings;
  readonly semesters: readonly Semester[];
  readonly courses: readonly Course[];
  readonly meetings: readonly Meeting[];
}
