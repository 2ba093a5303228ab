import type { ReactNode } from 'react';
import { CodeAndCredits } from '../../../components/CodeAndCredits';
import { Warning } from '../../../components/UI/Badge';
import { Chips } from '../../../components/UI/Chips';
import {
  courseWithTypedCode,
  NEW_COURSE,
  type ClassDraft,
} from '../../../domain/timetable/classDraft';
import type { ClassEdit } from '../../../domain/timetable/classEdit';
import { displayName } from '../../../domain/values/userText';
import { counted } from '../../../domain/values/wording';
import type { Form } from '../../../hooks/useForm';

/** A course beyond these is reached by typing its code. */
const MAX_COURSE_CHIPS = 30;

export type ClassForm = Form<ClassDraft, ClassEdit>;

/** Which course the class belongs to: one of the semester's, or a new one by its code. */
export function CourseFields({ form }: { form: ClassForm }): ReactNode {
  const { draft } = form;
  const courses = draft.courses.slice(0, MAX_COURSE_CHIPS);
  const twin = courseWithTypedCode(draft);
  return (
    <>
      {courses.length > 0 && (
        <Chips
          label="Course"
          error={form.errors.courseId}
          options={[
            ...courses.map(({ id, code }) => ({ value: id, label: displayName(code) })),
            { value: NEW_COURSE, label: '+ New course', spoken: 'New course' },
          ]}
          chosen={draft.courseId === null ? [] : [draft.courseId]}
          onPress={form.setter('courseId')}
        />
      )}
      {draft.courseId === NEW_COURSE && (
        <CodeAndCredits code={form.text('code')} credits={form.text('credits')} autoFocus />
      )}
      {twin && (
        <Warning>
          {`${displayName(twin.code)} is already in this semester. The class joins it, and it keeps its ${counted(twin.credits, 'credit')}.`}
        </Warning>
      )}
    </>
  );
}
