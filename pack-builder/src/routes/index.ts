export { convertRoute } from './convertRoute';
