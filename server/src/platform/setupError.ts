/** A mistake that the person at the command line can fix. It is shown without a stack. */
export class SetupError extends Error {}
