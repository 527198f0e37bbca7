export { PasswordScreen } from './components/password-screen';
export { RequestNotice } from './components/request-notice';
export { SignInScreen } from './components/sign-in-screen';
