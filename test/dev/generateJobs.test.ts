import { generateJobs } from '~/dev/sampleData/generateJobs';
import { customerSchema } from '~/types/customer';
import { jobSchema } from '~/types/job';
import { jobStoresSchema } from '~/types/jobDetails';

test('generates records that satisfy the storage schemas', () => {
  const { customers, jobDetails } = generateJobs({ jobCount: 200 });

  const parsedDetails = jobDetails.map((details) => ({
    ...jobStoresSchema.parse(details),
    job: jobSchema.parse(details.job),
  }));

  expect(parsedDetails).toEqual(jobDetails);
  expect(customerSchema.array().parse(customers)).toHaveLength(60);
});

test('generates the same records for the same seed', () => {
  expect(generateJobs({ jobCount: 20, seed: 7 })).toEqual(generateJobs({ jobCount: 20, seed: 7 }));
});

test('gives every job its own id', () => {
  const { jobDetails } = generateJobs({ jobCount: 1_500 });

  expect(new Set(jobDetails.map(({ job }) => job.id)).size).toBe(1_500);
});
