import { guessField } from '@pilfer/shared/outlines';
import { courseFormSchema, FIELDS, type Course, type CourseForm } from '@pilfer/shared/schemas';
import { useState } from 'react';
import * as z from 'zod';
import { Chips } from '@/components/Chips';
import { FormInput, Labelled } from '@/components/FormInput';
import { Column } from '@/components/Layout';
import { MomentInput } from '@/components/MomentInput';
import { selectToday } from '@/store/clock';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { createCourse, editCourse } from './actions';

const BLANK: CourseForm = { name: '', code: '', university: '', examDate: null, field: 'Sciences' };
const FIELD_OPTIONS = FIELDS.map((field) => ({ value: field, label: field }));

/** The form for a new course, or for `course`. `save` resolves with the id, or null while a field is wrong. */
export function useCourseForm(course?: Course) {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  // Only what was typed is held, so that an edit from another phone to another field is not undone.
  const [typed, setTyped] = useState<Partial<CourseForm>>({});
  const [createdId, setCreatedId] = useState<string>();
  const [tried, setTried] = useState(false);

  const base = course ?? BLANK;
  const values = { ...base, ...typed };
  if (!course && !typed.field) values.field = guessField(values) ?? BLANK.field;
  const parsed = courseFormSchema.safeParse(values);
  const errors = tried && parsed.error ? z.flattenError(parsed.error).fieldErrors : {};
  const dirty = courseFormSchema.keyof().options.some((key) => (parsed.data ?? values)[key] !== base[key]);
  const change = (changes: Partial<CourseForm>) => setTyped((before) => ({ ...before, ...changes }));
  const textInput = (key: 'name' | 'code' | 'university') => ({
    value: values[key],
    error: errors[key]?.[0],
    onChangeText: (text: string) => change({ [key]: text }),
  });

  async function save(): Promise<string | null> {
    setTried(true);
    if (!parsed.success) return null;
    const knownId = course?.id ?? createdId;
    if (knownId) {
      if (dirty) await dispatch(editCourse(knownId, parsed.data));
      return knownId;
    }
    const id = await dispatch(createCourse(parsed.data));
    setCreatedId(id);
    return id;
  }

  const examPassed = values.examDate !== null && values.examDate < today;
  const fields = (
    <Column gap="md">
      <FormInput label="Course name" autoCapitalize="words" {...textInput('name')} />
      <FormInput
        label="Course code"
        hint="Optional, such as BIO 130."
        autoCapitalize="characters"
        autoCorrect={false}
        {...textInput('code')}
      />
      <FormInput label="University" hint="Optional." autoCapitalize="words" {...textInput('university')} />
      <MomentInput
        kind="date"
        label="Exam date"
        value={values.examDate}
        onChange={(examDate) => change({ examDate })}
        hint={examPassed ? 'This date has passed.' : 'Optional. The pace gauge needs it.'}
        error={errors.examDate && 'Choose a real date.'}
      />
      <Labelled label="Field" hint="Right answers raise your rank in this field.">
        <Chips label="Field" options={FIELD_OPTIONS} chosen={[values.field]} onPress={(field) => change({ field })} />
      </Labelled>
    </Column>
  );

  return { fields, dirty, save };
}
