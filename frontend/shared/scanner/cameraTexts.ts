export const camera = {
  view: 'Camera. Point it at a QR code.',
  torchOn: 'Turn torch on',
  torchOff: 'Turn torch off',
  zoom: 'Zoom, about {{times}} times',
  times: '{{times}}×',
  outside: 'A code outside the picture is in the way. Move it off, or come closer.',
  asking: 'Waiting for permission to use the camera…',
  denied: 'Camera access is off',
  deniedWhy: 'The camera is used only to read QR codes. Allow it in settings, or type the code.',
  openSettings: 'Open settings',
  browserSettings: 'Select the icon at the left of the address bar and allow the camera.',
  failed: 'The camera did not start. Close other apps that use it, or type the code.',
} as const;
