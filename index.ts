import { registerRootComponent } from 'expo';

import './app/configure';
import { App } from './app/App';

registerRootComponent(App);
