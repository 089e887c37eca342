export { auth } from './auth';
export { catalog } from './catalog';
export { common } from './common';
export { history } from './history';
export { photos } from './photos';
export { profile } from './profile';
export { shell } from './shell';
export { stock } from './stock';
