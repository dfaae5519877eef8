import { printAsync } from 'expo-print';

/** The system's print sheet, which can also save a PDF or share it. */
export async function printPage(html: string): Promise<void> {
  // iOS rejects when the user closes that sheet.
  await printAsync({ html }).catch((error) => {
    if (Object(error).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
