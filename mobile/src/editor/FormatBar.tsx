import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Underline from 'lucide-react-native/icons/underline';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { IconButton } from '../components/IconButton';
import type { NoteController } from './noteController';
import { FORMATS, type Tool } from './protocol';
import { useNoteStatus } from './useNoteController';

const ICONS: Record<Tool, LucideIcon> = {
  bold: Bold,
  italic: Italic,
  underline: Underline,
  highlight: Highlighter,
  heading: Heading1,
  subheading: Heading2,
  bulletList: List,
  orderedList: ListOrdered,
  taskList: ListTodo,
  undo: Undo2,
  redo: Redo2,
};

// In a browser, a pressed button would take the focus from the note, and close a phone's keyboard.
const KEEP_CARET = { onMouseDown: (event: Event) => event.preventDefault() };

export function FormatBar({ note }: { note: NoteController }): ReactElement {
  const { t } = useTranslation();
  const tools = useNoteStatus(note, (status) => status.tools);

  const button = (tool: Tool, isEnabled: unknown, active?: boolean): ReactElement => (
    <IconButton
      key={tool}
      testID={`tool-${tool}`}
      icon={ICONS[tool]}
      label={t(`tools.${tool}`)}
      active={active}
      disabled={!isEnabled}
      onPress={() => note.send({ type: 'tool', tool })}
    />
  );

  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={t('tools.title')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      {...KEEP_CARET}
    >
      {button('undo', tools?.canUndo)}
      {FORMATS.map((format) => button(format, tools, tools?.active.includes(format) ?? false))}
      {button('redo', tools?.canRedo)}
    </ScrollView>
  );
}
