import { registerRootComponent } from 'expo';

import './app/configure';
import { pushService } from './adapters/push';
import { App } from './app/App';
import { installPushService } from './store/platform/push';

installPushService(pushService);
registerRootComponent(App);
