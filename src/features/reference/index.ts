export { saveReferencePhoto } from './api';
export { ReferencePanel } from './components/reference-panel';
export { useAlignedReference } from './use-aligned-reference';
export { useFadedBeads } from './use-faded-beads';
export { useReferenceLayer } from './use-reference-layer';
