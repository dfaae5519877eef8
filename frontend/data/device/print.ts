import { printAsync } from 'expo-print';

/** In points, for iOS. Android takes the page's own `@page` rule. */
const margins = { top: 42, right: 42, bottom: 42, left: 42 };

/** The system's print sheet, which can also save a PDF or share it. */
export async function printPage(html: string): Promise<void> {
  // iOS rejects when the user closes that sheet.
  await printAsync({ html, margins }).catch((error) => {
    if (Object(error).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
