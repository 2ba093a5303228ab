/** The data model. Its types are inferred from the schema, so that a field is declared once. */
import type { InferOutput } from 'valibot';
import type {
  courseSchema,
  meetingSchema,
  SCHEMA_VERSION,
  semesterSchema,
  settingsSchema,
} from '../domain/document/schema';

export type Settings = Readonly<InferOutput<typeof settingsSchema>>;
export type Semester = Readonly<InferOutput<typeof semesterSchema>>;
export type Course = Readonly<InferOutput<typeof courseSchema>>;
export type Meeting = Readonly<InferOutput<typeof meetingSchema>>;
export type Scale = '4.0' | '4.3' | '4.5';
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
