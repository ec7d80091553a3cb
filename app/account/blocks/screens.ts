import { BlockListScreen } from './BlockListScreen';

export const blockScreens = {
  BlockList: BlockListScreen,
};
