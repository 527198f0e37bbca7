export { EditorScreen } from './components/editor-screen';
export { useOpenEditor } from './session/editor-session';
export { useRecoveryCopy } from './session/recovery-copy';
