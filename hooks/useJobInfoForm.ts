import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { shallow } from 'zustand/shallow';

import { useAutosave, useInvalidEdit } from './useAutosave';
import { useJobDetailsGetter } from './useRecords';
import { useServices } from './useServices';

import { findRejectedFields, getJobInfo, type JobInfo, jobInfoSchema } from '~/domain/jobInfo';
import { updateJobInfo } from '~/services/jobService';

/** The Info tab's form. Its errors show from the start, and every change is saved automatically. */
export function useJobInfoForm(jobId: string): UseFormReturn<JobInfo> {
  const services = useServices();
  const autosave = useAutosave();
  const getJobDetails = useJobDetailsGetter(jobId);
  const [hasRejectedField, setHasRejectedField] = useState(false);
  const form = useForm<JobInfo>({
    resolver: zodResolver(jobInfoSchema),
    mode: 'onChange',
    defaultValues: getJobInfo(getJobDetails().job),
  });
  const autosaveKey = `${jobId}:info`;
  useInvalidEdit(autosaveKey, hasRejectedField ? 'jobs.errors.invalidInfo' : null);

  useEffect(() => {
    let previousInfo = form.getValues();
    void form.trigger();
    return form.subscribe({
      formState: { values: true },
      callback() {
        const info = form.getValues();
        if (shallow(info, previousInfo)) return;
        previousInfo = info;
        // The phone's error depends on the email, so the whole form is validated.
        void form.trigger();
        setHasRejectedField(findRejectedFields(getJobDetails().job.status, info).length > 0);
        autosave.schedule(autosaveKey, () => updateJobInfo(services, jobId, info));
      },
    });
  }, [form, services, autosave, autosaveKey, jobId, getJobDetails]);

  return form;
}
