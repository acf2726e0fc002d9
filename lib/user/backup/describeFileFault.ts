import { capitalizeFirst } from '@/lib/nutrition/capitalizeFirst';

import { MAX_BACKUP_BYTES, type FileFault } from './backupFormat';

/** What the user expects a picked file to hold. All have the same format. */
export type FileSubject = 'backup' | 'formula' | 'recipe';

export const SIZE_LIMIT_TEXT = `${MAX_BACKUP_BYTES / 1_000_000} MB`;

/** Tells the user why a file is refused. */
export function describeFileFault(fault: FileFault, subject: FileSubject): string {
  switch (fault.type) {
    case 'too-large':
      return `This file is too large. A Pith ${subject} is at most ${SIZE_LIMIT_TEXT}.`;
    case 'empty':
      return 'This file is empty.';
    case 'other-format':
      return `This is not a Pith ${subject}.`;
    case 'encoding':
      return 'Some of its letters cannot be read, because it was saved again in another text encoding. Use the original file, or save it as UTF-8.';
    case 'syntax':
      return 'This file is incomplete or damaged. It may have been edited, or cut off when it was copied.';
    case 'newer-version':
      return `This ${subject} comes from a newer version of Pith. Update Pith, then try again.`;
    case 'missing-list':
      return subject === 'backup'
        ? `This backup is damaged: its list of ${fault.noun}s is missing.`
        : 'This file is damaged: a part of it is missing.';
    case 'invalid-record': {
      const record = fault.name
        ? `The ${fault.noun} “${fault.name}”`
        : `${capitalizeFirst(fault.noun)} ${fault.position}`;
      return `${record} in this file is damaged. ${fault.reason}`;
    }
  }
}
