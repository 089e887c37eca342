export { auth } from './auth';
export { common } from './common';
export { photos } from './photos';
export { profile } from './profile';
export { shell } from './shell';
