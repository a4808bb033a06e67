import { Platform } from 'react-native';

/** `pages` holds the HTML of each print dialog that opened. */
export const printer = { pages: [], userCancels: false };

export async function printAsync({ html }) {
  printer.pages.push(html);
  if (printer.userCancels && Platform.OS === 'ios') {
    throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  }
}
