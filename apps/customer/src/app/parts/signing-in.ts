export { ConfirmEmailScreen } from '../../features/auth/ConfirmEmailScreen.tsx';
export { EnterCodeScreen } from '../../features/auth/EnterCodeScreen.tsx';
export { ForgotPasswordScreen } from '../../features/auth/ForgotPasswordScreen.tsx';
export { ResetPasswordScreen } from '../../features/auth/ResetPasswordScreen.tsx';
export { SignInScreen } from '../../features/auth/SignInScreen.tsx';
export { SignUpScreen } from '../../features/auth/SignUpScreen.tsx';
