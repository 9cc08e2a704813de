export const FIRST_COLUMN_KEY = 'new';
export const LAST_COLUMN_KEY = 'done';
