export const MAX_EXAMS = 5000

/** Android accepts a stored value above about 2 MB and can then never read it back. */
export const MAX_STORED_BYTES = 1_900_000

/** Above the size of any export, so that every export can be imported again. */
export const MAX_FILE_MEGABYTES = 2
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024

/** Room for the exams, the profile and the plan, each at its limit. */
export const MAX_BACKUP_BYTES = 6 * 1024 * 1024
