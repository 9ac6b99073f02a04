import './global.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { startServices } from '@/services/start';

startServices();
registerRootComponent(App);
