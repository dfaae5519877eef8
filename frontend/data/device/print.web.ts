const frame = Object.assign(document.createElement('iframe'), { id: 'print-frame', hidden: true });

/** In a browser, expo-print would print the app's own screen. */
export async function printPage(html: string): Promise<void> {
  frame.onload = () => frame.contentWindow?.print();
  frame.srcdoc = html;
  document.body.append(frame);
}
