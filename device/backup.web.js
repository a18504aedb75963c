/** A browser has no backups. */
export async function keepOutOfBackups() {}
