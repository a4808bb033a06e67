export const SEARCH_TABLES = `
-- A record that has text. A note goes by its meeting's id.
CREATE TABLE search_sources (
  key INTEGER PRIMARY KEY, entity TEXT NOT NULL, recordId TEXT NOT NULL, UNIQUE (entity, recordId)
);

-- The original text of a title, a PDF page or a passage of a note. An id is its source's key * 2^20
-- plus its slot, so a hit tells its record and page with no look-up. A note's passages overlap,
-- and stride is how far on the next one starts.
CREATE TABLE search_texts (id INTEGER PRIMARY KEY, stride INTEGER, text TEXT NOT NULL);

-- The same rows, folded.
CREATE VIRTUAL TABLE search_index USING fts5 (
  folded, content = '', contentless_delete = 1, tokenize = 'trigram case_sensitive 1'
);
`;
