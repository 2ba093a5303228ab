import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { CategoryChips } from '../../components/CategoryChips';
import { CodeAndCredits } from '../../components/CodeAndCredits';
import { GradeChips } from '../../components/GradeChips';
import { EditorScreen, MissingRecord } from '../../components/ScreenKinds';
import { Warning } from '../../components/UI/Badge';
import { Button, DeleteButton } from '../../components/UI/Button';
import { Field } from '../../components/UI/Field';
import { Toggle } from '../../components/UI/Toggle';
import { earlierAttemptsProblem } from '../../domain/document/repeats';
import {
  blankCourse,
  courseToSave,
  draftOfCourse,
  effectiveMark,
  hasTwinInSemester,
  previewSave,
} from '../../domain/grades/courseDraft';
import { rulesOf } from '../../domain/scales/rules';
import { ownLocations } from '../../domain/timetable/classes';
import { byId } from '../../domain/values/lists';
import { displayName } from '../../domain/values/userText';
import { listText } from '../../domain/values/wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDoc } from '../../hooks/useDoc';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOtherGrade } from '../../hooks/useOtherGrade';
import { deleteCourse, saveCourse } from '../../state/courses';
import { currentDoc, useDocState } from '../../state/document';
import type { Course, Doc, Semester } from '../../types/document';
import type { RouteProps } from '../../types/routes';
import { newId } from '../../utils/newId';
import { GpaEffect } from './components/GpaEffect';
import { RepeatRow } from './components/RepeatRow';
import { SemesterRow } from './components/SemesterRow';
import { Swatches } from './components/Swatches';

function CourseForm({
  doc,
  semester,
  course,
}: {
  doc: Doc;
  semester: Semester;
  course?: Course;
}): ReactNode {
  const [entry, setEntry] = useState(() => ({ id: newId(), lastSaved: '' }));
  const codeInput = useRef<TextInput>(null);
  const rules = rulesOf(doc.settings);
  const form = useForm(draftOfCourse(course ?? blankCourse(doc, semester.id, entry.id)), (edited) =>
    courseToSave(doc, edited),
  );
  const chooseOtherGrade = useOtherGrade(form.setter('mark'));
  const finish = useLeaveGuard(form.changed);
  const { draft, setter } = form;
  /** Nothing typed since "Save and add another": there is no course to save or to complain of. */
  const idle = entry.lastSaved !== '' && !form.changed;

  const after = previewSave(doc, draft);
  const couldBeRepeat = course || doc.semesters.length > 1 || doc.settings.earlier;
  const mark = effectiveMark(draft, rules);
  const elsewhere = course ? ownLocations(doc, course) : [];
  const saveStatus = useDocState((state) => state.saveStatus);
  const semesterName = displayName(semester.name);
  const lastSaveText = {
    saving: null,
    nothingToSave: `${displayName(entry.lastSaved)} saved to ${semesterName}`,
    failed: `${displayName(entry.lastSaved)} added, but not saved yet`,
  }[saveStatus];
  const news = entry.lastSaved ? lastSaveText : null;
  useAnnouncement(news);

  function save(): void {
    finish(() => {
      const checked = idle ? null : form.submit();
      return checked ? saveCourse(checked, draft.repeat) : idle;
    });
  }

  function saveAndAddAnother(): void {
    if (idle || byId(currentDoc().courses, entry.id)) return codeInput.current?.focus();
    const checked = form.submit();
    if (!checked || !saveCourse(checked, draft.repeat)) return;
    form.reset();
    setEntry({ id: newId(), lastSaved: checked.code });

    codeInput.current?.focus();
  }

  return (
    <EditorScreen
      title={course ? 'Edit course' : 'New course'}
      subtitle={news ?? semesterName}
      failedSubmits={form.failedSubmits}
      onSave={save}
      besideSave={
        !course && (
          <Button inRow look="plain" label="Save and add another" onPress={saveAndAddAnother} />
        )
      }
    >
      <CodeAndCredits
        code={form.text('code')}
        credits={form.text('credits')}
        autoFocus={!course}
        codeRef={codeInput}
      />
      {hasTwinInSemester(doc, draft) && (
        <Warning>This semester already has a course with this code.</Warning>
      )}
      <GradeChips
        rules={rules}
        mark={mark}
        passFail={draft.passFail}
        hint={
          mark === 'inProgress' && draft.mark !== mark
            ? 'Choose a letter, or the course is saved as in progress.'
            : undefined
        }
        onChoose={setter('mark')}
        onOther={chooseOtherGrade}
      />
      <GpaEffect
        doc={doc}
        after={earlierAttemptsProblem(after) ? doc : after}
        semesterId={draft.semesterId}
      />

      <Toggle
        label="Pass/fail"
        hint="Credit without GPA. Also for transfer and AP credit."
        value={draft.passFail}
        onChange={setter('passFail')}
      />

      <Field {...form.text('title')} label="Title" placeholder="Optional" />
      <CategoryChips category={draft.category} onChoose={setter('category')} />
      <Swatches color={draft.color} onChoose={setter('color')} />
      <Field {...form.text('professor')} label="Professor" placeholder="Optional" />
      <Field
        {...form.text('location')}
        label="Location"
        placeholder="Optional"
        hint={
          elsewhere.length > 0
            ? `Classes with their own keep it: ${listText(elsewhere)}.`
            : undefined
        }
      />
      {couldBeRepeat && <RepeatRow after={after} form={form} />}
      {course && doc.semesters.length > 1 && (
        <SemesterRow
          semesters={doc.semesters}
          semesterId={draft.semesterId}
          onChoose={setter('semesterId')}
        />
      )}
      {course && <DeleteButton label="Delete course" onPress={() => deleteCourse(course.id)} />}
    </EditorScreen>
  );
}

export function CourseEditor({ route: { params } }: RouteProps<'CourseEditor'>): ReactNode {
  const doc = useDoc();
  const course = byId(doc.courses, params.courseId);
  const semester = byId(doc.semesters, course?.semesterId ?? params.semesterId);
  return semester && (course || !params.courseId) ? (
    <CourseForm doc={doc} semester={semester} course={course} />
  ) : (
    <MissingRecord />
  );
}
