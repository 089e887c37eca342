export { auth } from './auth';
export { common } from './common';
export { profile } from './profile';
export { shell } from './shell';
