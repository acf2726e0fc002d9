import { UserDatabaseError } from './userStore';

/** Tells the user why a write failed. */
export function describeWriteFailure(error: unknown): string {
  return error instanceof UserDatabaseError
    ? 'That could not be saved, because the file with your data is damaged. Close Pith and open it again to repair it.'
    : 'That could not be saved. Your storage may be full. What you saved before is safe.';
}
