import { endOfDay } from 'date-fns/endOfDay';
import { endOfWeek } from 'date-fns/endOfWeek';
import type { Day } from 'date-fns';

const GROUP_NAMES = ['overdue', 'today', 'thisWeek', 'later', 'noDate'] as const;
export type TodoGroupName = (typeof GROUP_NAMES)[number];

interface Due {
  dueAt: string | null;
  done: boolean;
}

export function isOverdue({ dueAt, done }: Due, now: number): boolean {
  return !done && dueAt !== null && Date.parse(dueAt) < now;
}

/** Sorts open items into groups by the device's time zone. Keeps their order, and leaves out empty groups. */
export function groupTodos<Todo extends Due>(
  todos: Todo[],
  now: number,
  weekStartsOn: Day,
): { name: TodoGroupName; todos: Todo[] }[] {
  const dayEnd = endOfDay(now).getTime();
  const weekEnd = endOfWeek(now, { weekStartsOn }).getTime();

  const groupOf = (todo: Todo): TodoGroupName => {
    if (todo.dueAt === null) return 'noDate';
    if (isOverdue(todo, now)) return 'overdue';
    const due = Date.parse(todo.dueAt);
    if (due <= dayEnd) return 'today';
    return due <= weekEnd ? 'thisWeek' : 'later';
  };

  const names = todos.map(groupOf);
  return GROUP_NAMES.map((name) => ({
    name,
    todos: todos.filter((_, index) => names[index] === name),
  })).filter((group) => group.todos.length > 0);
}
