import { UserError } from '~/utils/userError';

type Cause = 'truncated' | 'damaged' | 'foreign' | 'newer' | 'encrypted' | 'unexpectedEntry';

/** Returns the error for a file that cannot be restored. */
export function createBackupError(cause: Cause, message: string, entryName = ''): UserError {
  return new UserError(message, `backup.errors.${cause}`, { entryName });
}
