import { printAsync } from 'expo-print';

/** iOS ignores the page's own margins, and Android these. In points. */
const MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: MARGINS });
  } catch (error) {
    // This is how iOS reports that the user closed the dialog.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
