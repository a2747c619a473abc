import { WelcomeScreen } from './WelcomeScreen';

export type AuthParamList = {
  Welcome: undefined;
};

export const SIGNED_OUT_SCREENS = { Welcome: WelcomeScreen };
