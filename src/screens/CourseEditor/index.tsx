import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { CodeAndCredits } from '../../components/CodeAndCredits';
import { GradeChips } from '../../components/GradeChips';
import { EditorScreen, MissingRecord } from '../../components/ScreenKinds';
import { Button, DeleteButton } from '../../components/UI/Button';
import { Chips } from '../../components/UI/Chips';
import { Field } from '../../components/UI/Field';
import { Toggle } from '../../components/UI/Toggle';
import { CATEGORY_NAMES } from '../../constants/categories';
import { byId } from '../../domain/document/lookups';
import { CATEGORIES } from '../../domain/document/schema';
import { displayName } from '../../domain/document/userText';
import { blankCourse, courseFrom, draftOfCourse } from '../../domain/grades/courseDraft';
import { isGraded, outcomeOf } from '../../domain/grades/outcome';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDoc } from '../../hooks/useDoc';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { deleteCourse, saveCourse } from '../../state/courses';
import { currentDoc, useDocState } from '../../state/document';
import type { Course, Doc, Semester } from '../../types/document';
import type { RouteProps } from '../../types/routes';
import { newId } from '../../utils/newId';
import { GpaEffect } from './components/GpaEffect';
import { Swatches } from './components/Swatches';

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value] }));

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
  const form = useForm(
    course ? draftOfCourse(course) : blankCourse(doc, semester.id, entry.id),
    courseFrom,
  );
  const finish = useLeaveGuard(form.changed);
  const { draft, setter } = form;
  /** Nothing typed since "Save and add another": there is no course to save or to complain of. */
  const idle = entry.lastSaved !== '' && !form.changed;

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
      return checked ? saveCourse(checked) : idle;
    });
  }

  function saveAndAddAnother(): void {
    if (idle || byId(currentDoc().courses, entry.id)) return codeInput.current?.focus();
    const checked = form.submit();
    if (!checked || !saveCourse(checked)) return;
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
      <GradeChips
        scale={doc.settings.scale}
        mark={draft.mark}
        passFail={draft.passFail}
        onChoose={setter('mark')}
      />
      <GpaEffect doc={doc} draft={draft} />

      <Toggle
        label="Pass/fail"
        hint="Credit without GPA. Also for transfer and AP credit."
        value={draft.passFail}
        onChange={setter('passFail')}
      />
      {course && isGraded(outcomeOf(draft.mark, draft.passFail, false)) && (
        <Toggle
          label="Replaced by a retake"
          hint="Stays in its term GPA, and leaves the cumulative GPA and credits earned."
          value={draft.retaken}
          onChange={setter('retaken')}
        />
      )}
      <Field {...form.text('title')} label="Title" placeholder="Optional" />
      <Chips
        label="Category"
        options={CATEGORY_OPTIONS}
        chosen={[draft.category]}
        onPress={setter('category')}
      />
      <Swatches color={draft.color} onChoose={setter('color')} />
      <Field {...form.text('professor')} label="Professor" placeholder="Optional" />
      <Field {...form.text('location')} label="Location" placeholder="Optional" />
      {course && <DeleteButton label="Delete course" onPress={() => deleteCourse(course)} />}
    </EditorScreen>
  );
}

export function CourseEditor({ route: { params } }: RouteProps<'CourseEditor'>): ReactNode {
  const doc = useDoc();
  const course = byId(doc.courses, params.courseId);
  const semester = byId(doc.semesters, params.semesterId);
  return semester && (course || !params.courseId) ? (
    <CourseForm doc={doc} semester={semester} course={course} />
  ) : (
    <MissingRecord />
  );
}
