/** Two names with the same key are the same subject name, however each was typed. */
export function subjectNameKey(name: string): string {
  // Going through upper case makes "Straße" equal "STRASSE".
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toUpperCase().toLowerCase();
}
