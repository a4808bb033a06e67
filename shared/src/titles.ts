import { countChars } from './limits';

/** Adds an ending such as " (2)", and shortens the title if the two would not fit. */
export function withEnding(title: string, ending: string, maxChars: number): string {
  return [...title].slice(0, maxChars - countChars(ending)).join('') + ending;
}
