export { Credits } from './Credits';
export { Licences } from './Licences';
