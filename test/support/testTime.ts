/** Saturday at noon, local time. */
export const TEST_NOW = new Date(2027, 0, 9, 12);
