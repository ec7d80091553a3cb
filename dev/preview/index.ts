import './disable-idle-callback';
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { cancelClickAfterDrag } from './cancel-click-after-drag';
import { Preview } from './Preview';
import './text-area.css';

cancelClickAfterDrag();
registerRootComponent(Preview);
