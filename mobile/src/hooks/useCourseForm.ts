import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { courseCreator, updateCourse } from '@/services/courses/actions';
import {
  changeOf,
  courseFormSchema,
  fieldsOf,
  formValuesOf,
  type CourseFormValues,
} from '@/services/courses/courseForm';
import { serverNow } from '@/store/connectionStore';
import { toast } from '@/store/overlayStore';
import type { Course } from '@outdoor/contract/courses';

import { useLeaveGuard } from './useLeaveGuard';
import { useSubmit } from './useSubmit';

/** The editor's form. `save` gives the stored course, or nothing when the form shows why not. */
export const useCourseForm = (course: Course | undefined) => {
  const [create] = useState(courseCreator);
  const form = useForm({
    resolver: zodResolver(courseFormSchema),
    defaultValues: formValuesOf(course, serverNow()),
  });
  const {
    reset,
    formState: { isDirty, defaultValues },
  } = form;
  const release = useLeaveGuard(isDirty);

  useEffect(() => {
    if (course && !isDirty) reset(formValuesOf(course, serverNow()));
  }, [course, isDirty, reset]);

  const { submit, busy } = useSubmit(form, async values => {
    const saved = course
      ? await updateCourse(course.id, changeOf(values, defaultValues as CourseFormValues, course))
      : await create(fieldsOf(values));
    reset(formValuesOf(saved, serverNow()));
    return saved;
  });

  const save = async (): Promise<Course | undefined> => {
    const saved = await submit();
    // Save is in the header, and the reason may be scrolled out of sight.
    if (!saved) toast('Not saved. The form says why.', 'danger');
    return saved;
  };

  return { control: form.control, unsaved: isDirty, busy, save, release };
};
