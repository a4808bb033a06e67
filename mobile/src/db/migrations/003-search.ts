export const SEARCH_TABLES = `
SELECT 1;
`;
