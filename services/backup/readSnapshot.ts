import type { CommitContext, Repository } from '~/services/storage/repository';
import { isDamagedStoreError } from '~/services/storage/storeFile';
import type { Job } from '~/types/job';
import type { JobDetails } from '~/types/jobDetails';
import { joinParts } from '~/utils/text';
import { UserError } from '~/utils/userError';

/** Runs `read` as a commit that changes nothing, so that no write can come between its reads. */
export async function readSnapshot<Value>(
  repository: Repository,
  read: (context: CommitContext) => Promise<Value>
): Promise<Value> {
  let value!: Value;
  await repository.commit(async (context) => {
    value = await read(context);
    return {};
  });
  return value;
}

/** Names the job in the error, since the owner did not open it and could not find it otherwise. */
export async function readNamedJob(context: CommitContext, job: Job): Promise<JobDetails> {
  try {
    return await context.readJobDetails(job.id);
  } catch (error) {
    if (!isDamagedStoreError(error)) throw error;
    throw new UserError(error.message, 'backup.errors.damagedJob', {
      jobName: joinParts([job.customerSnapshot.name, job.serviceType]),
    });
  }
}
