/** What `load` takes. Each has a sample in examples/. */
export const LOADABLES = ['dealerships', 'programmes', 'service-jobs', 'reference'] as const;
export type Loadable = (typeof LOADABLES)[number];
