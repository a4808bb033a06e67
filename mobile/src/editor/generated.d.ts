/** Written by scripts/build/editorBundle.ts. */
declare module '*/generated/notePage' {
  export const notePageHtml: string;
}
