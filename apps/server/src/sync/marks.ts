export interface SyncMarks {}
