// The native side of expo-print. Android resolves as the system's sheet opens. iOS resolves once
// the page is printed or shared, and rejects if the user closes the sheet.
import { Platform } from 'react-native';

const failure = (code, message) => Object.assign(new Error(message), { code });

export const printer = {
  /** The HTML of each page that reached the system's sheet. */
  pages: [],
  /** Or 'closed', or 'failed'. */
  outcome: 'printed',
  reset() {
    printer.pages = [];
    printer.outcome = 'printed';
  },
};

export default {
  Orientation: { portrait: 'portrait', landscape: 'landscape' },
  async print({ html }) {
    if (printer.outcome === 'failed')
      throw failure('ERR_PDF_NOT_RENDERED', 'Error occurred while printing to PDF');
    printer.pages.push(html);
    if (printer.outcome === 'closed' && Platform.OS === 'ios')
      throw failure('ERR_PRINT_INCOMPLETE', 'Printing did not complete');
  },
};
