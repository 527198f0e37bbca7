export { renderImageAsync } from './render-image';
