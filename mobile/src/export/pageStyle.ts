/** Dark on white whatever the app's theme, since the page may go to paper. */
export const PAGE_STYLE = `
@page { margin: 17mm; }
body {
  max-width: 46rem; margin: 2rem auto; padding: 0 1rem; background: #fff; color: #1a1a1a;
  font: 16px/1.5 system-ui, -apple-system, sans-serif; overflow-wrap: break-word;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
@media print { body { max-width: none; margin: 0; padding: 0; font-size: 11pt; } }
header { margin-bottom: 1.5rem; padding-bottom: 0.75rem; border-bottom: 1px solid #d1d5db; }
header h1 { margin: 0; font-size: 1.9em; }
header p, footer span { margin: 0.25rem 0 0; color: #4b5563; }
h1, h2, h3, h4, h5, h6 { margin: 1em 0 0.4em; line-height: 1.25; break-after: avoid; }
h1 { font-size: 1.5em; }
h2 { font-size: 1.25em; }
p { margin: 0.5em 0; }
main p { min-height: 1.5em; white-space: pre-wrap; }
main :is(p, h1, h2, h3, h4, h5, h6), header *, footer li { unicode-bidi: plaintext; }
li p { margin: 0.15em 0; }
mark { background: #fef08a; color: inherit; }
pre { padding: 0.75em; border-radius: 8px; background: #f3f4f6; white-space: pre-wrap; }
blockquote { margin: 0.75em 0; padding-left: 1em; border-left: 3px solid #d1d5db; }
img { display: block; max-width: 100%; max-height: 22cm; margin: 0.75em 0; break-inside: avoid; }
.checklist { padding-left: 0.25em; list-style: none; }
.checklist > li { display: flex; gap: 0.5em; align-items: baseline; }
.checklist > li > div { min-width: 0; }
.file { padding: 0.5em 0.75em; border: 1px solid #d1d5db; border-radius: 8px; }
.conflict { margin: 1em 0; padding: 0.25em 1em; border: 1px solid #b45309; border-radius: 8px; }
.label { color: #92400e; font-weight: 600; }
footer h2 { margin-top: 1.5rem; padding-top: 0.75rem; border-top: 1px solid #d1d5db; font-size: 1em; }
`;
