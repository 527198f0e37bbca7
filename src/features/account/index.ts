export { AccountScreen } from './components/account-screen';
export { useAccountErasure } from './use-account-erasure';
