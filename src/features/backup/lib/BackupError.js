/** A refused backup file. `code` names a `backup.errors` string, and `values` fills it in. */
export class BackupError extends Error {
  constructor(code, values = {}) {
    super(`Backup refused with code ${code}: ${JSON.stringify(values)}`);
    this.name = 'BackupError';
    this.code = code;
    this.values = values;
  }
}
