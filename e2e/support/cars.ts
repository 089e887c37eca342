import { createRequire } from 'node:module';

// The app's folder is CommonJS.
export const { loanAt, publishLoanCar }: typeof import('../../app/test/support/loans') =
  createRequire(import.meta.url)('../../app/test/support/loans');
