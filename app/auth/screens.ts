import { CorrectEmailScreen } from './CorrectEmailScreen';
import { EnterCodeScreen } from './EnterCodeScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { RequestCodeScreen } from './RequestCodeScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type CodeIntent = 'signIn' | 'signUp' | 'recovery';

export type AuthParamList = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  RequestCode: { intent: CodeIntent; email: string };
  EnterCode: { email: string };
  ResetPassword: { email: string };
  Onboarding: undefined;
  VerifyEmail: undefined;
  CorrectEmail: { email: string };
};

export const SIGNED_OUT_SCREENS = {
  Welcome: WelcomeScreen,
  SignUp: SignUpScreen,
  SignIn: SignInScreen,
  RequestCode: RequestCodeScreen,
  EnterCode: EnterCodeScreen,
  ResetPassword: ResetPasswordScreen,
};

export const ONBOARDING_SCREENS = {
  Onboarding: OnboardingScreen,
  CorrectEmail: CorrectEmailScreen,
};
