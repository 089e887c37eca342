/** What `load` takes. Each has a sample in examples/. */
export const LOADABLES = ['dealerships', 'programmes', 'service-jobs', 'faq', 'reference'] as const;
export type Loadable = (typeof LOADABLES)[number];
