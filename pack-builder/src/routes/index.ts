export { routeConverter } from './routeConverter';
