import type { ChainedCommands, Editor } from '@tiptap/core';
import { redoDepth, undoDepth } from '@tiptap/pm/history';
import { FORMATS, type Format, type Tool, type ToolState } from '../protocol';

const COMMANDS: Record<Tool, (chain: ChainedCommands) => ChainedCommands> = {
  bold: (chain) => chain.toggleBold(),
  italic: (chain) => chain.toggleItalic(),
  underline: (chain) => chain.toggleUnderline(),
  highlight: (chain) => chain.toggleHighlight(),
  heading: (chain) => chain.toggleHeading({ level: 1 }),
  subheading: (chain) => chain.toggleHeading({ level: 2 }),
  bulletList: (chain) => chain.toggleBulletList(),
  orderedList: (chain) => chain.toggleOrderedList(),
  taskList: (chain) => chain.toggleTaskList(),
  undo: (chain) => chain.undo(),
  redo: (chain) => chain.redo(),
};

export function applyTool(editor: Editor, tool: Tool): void {
  // TipTap's own focus command waits for the next frame, and a quick keystroke would miss the note.
  editor.view.focus();
  const { storedMarks } = editor.state;
  COMMANDS[tool](editor.chain())
    .command(({ tr }) => {
      // Bold chosen before Heading still applies to what is typed next.
      if (tr.docChanged && storedMarks) tr.setStoredMarks(storedMarks);
      return true;
    })
    .scrollIntoView()
    .run();
}

function isActive(editor: Editor, format: Format): boolean {
  if (format === 'heading') return editor.isActive('heading', { level: 1 });
  if (format === 'subheading') return editor.isActive('heading', { level: 2 });
  return editor.isActive(format);
}

export const toolStateOf = (editor: Editor): ToolState => ({
  active: FORMATS.filter((format) => isActive(editor, format)),
  canUndo: undoDepth(editor.state) > 0,
  canRedo: redoDepth(editor.state) > 0,
});
