/** A phone's decoder is part of the app, so there is nothing to load. */
export function prepareDecoder(): Promise<void> {
  return Promise.resolve();
}
