import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { shallow } from 'zustand/shallow';

import { useAutosave, useInvalidEdit } from './useAutosave';
import { useLatestCallback } from './useLatestCallback';
import { useJobDetailsGetter } from './useRecords';
import { useServices } from './useServices';

import {
  findRejectedFields,
  getJobInfo,
  type JobInfo,
  jobInfoSchema,
  replaceRejectedFields,
} from '~/domain/jobInfo';
import { updateJobInfo } from '~/services/jobService';

export type JobInfoForm = {
  form: UseFormReturn<JobInfo>;
  /** Saves now; call it when a field loses focus or a button sets a value. */
  finishEditing(): void;
};

/** The Info tab's form. Its errors show from the start, and every change is saved automatically. */
export function useJobInfoForm(jobId: string): JobInfoForm {
  const services = useServices();
  const autosave = useAutosave();
  const getJobDetails = useJobDetailsGetter(jobId);
  const [initialInfo] = useState(() => getJobInfo(getJobDetails().job));
  const form = useForm<JobInfo>({
    resolver: zodResolver(jobInfoSchema),
    mode: 'onChange',
    defaultValues: initialInfo,
  });
  const [hasRejectedField, setHasRejectedField] = useState(false);
  const autosaveKey = `${jobId}:info`;
  useInvalidEdit(autosaveKey, hasRejectedField ? 'jobs.errors.invalidInfo' : null);

  // Erasing "Ana Ruiz" passes through the valid "Ana". A rejected field is therefore stored with
  // the value that it had before this edit began, not with its last valid prefix.
  const fallbackInfoRef = useRef(initialInfo);

  const handleChange = useLatestCallback((typedInfo: JobInfo) => {
    const { status } = getJobDetails().job;
    const info = replaceRejectedFields(status, typedInfo, fallbackInfoRef.current);
    // The phone's error depends on the email, so the whole form is validated.
    void form.trigger();
    setHasRejectedField(findRejectedFields(status, typedInfo).length > 0);
    autosave.schedule(autosaveKey, () => updateJobInfo(services, jobId, info));
  });

  useEffect(() => {
    let previousInfo = form.getValues();
    void form.trigger();
    return form.subscribe({
      formState: { values: true },
      callback() {
        const info = form.getValues();
        if (shallow(info, previousInfo)) return;
        previousInfo = info;
        handleChange(info);
      },
    });
  }, [form, handleChange]);

  function finishEditing(): void {
    fallbackInfoRef.current = replaceRejectedFields(
      getJobDetails().job.status,
      form.getValues(),
      fallbackInfoRef.current
    );
    void autosave.flush();
  }

  return { form, finishEditing };
}
