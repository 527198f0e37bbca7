export { type ColorAction, openColorForm, openNewColorForm } from './open-color-form';
export { requestColorChoice } from './request-color-choice';
export { SortableColorList } from './components/sortable-color-list';
export { useScaledHeight } from './use-scaled-height';
export { RoundOption } from './components/round-option';
export { showUndoToast } from './undo-toast';
