export const MAX_BACKUP_FILE_MB = 500;

/** A reason to refuse a backup file. Its message is shown to the user. */
export class BackupError extends Error {}

export const BACKUP_MESSAGES = {
  notBackup:
    "This file is not a Kilopost backup. Look for one whose name starts with “kilopost-backup”.",
  newerVersion:
    "This backup was made by a newer version of Kilopost. Update the app, then try again.",
  damaged: "This backup is damaged or cut short. Copy it again, or choose another backup.",
  tooLarge: `This file is larger than ${MAX_BACKUP_FILE_MB} MB, the most that Kilopost can restore.`,
};

/** `record` names the faulty part of the file, such as "Trip 3", and `fault` continues it. */
export function createRecordError(record: string, fault: string): BackupError {
  return new BackupError(`${record} in this backup ${fault}.`);
}
