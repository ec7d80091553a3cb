import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInEmailScreen } from './SignInEmailScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const authScreens = {
  Welcome: { screen: WelcomeScreen, linking: 'welcome' },
  SignInEmail: SignInEmailScreen,
  SignInCode: SignInCodeScreen,
};
