export { saveReferencePhoto } from './api';
export { ReferencePanel } from './components/reference-panel';
export { useFadedBeads } from './use-faded-beads';
export { useReferenceLayer } from './use-reference-layer';
