export { ar } from './ar';
export { en } from './en';
export { fa } from './fa';
