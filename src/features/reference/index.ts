export { saveReferencePhoto } from './api';
export { ReferencePanel } from './components/reference-panel';
export { useReferenceLayer } from './use-reference-layer';
