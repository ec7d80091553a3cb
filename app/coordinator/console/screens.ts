import { UserDetailScreen } from './UserDetailScreen';

export const consoleScreens = {
  UserDetail: UserDetailScreen,
};
