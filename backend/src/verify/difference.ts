/** What `verify` found, as opposed to a failure to look. */
export class Difference extends Error {}
