import '@expo/metro-runtime';
import { startApp } from '@cahier/mobile/src/start';
import { API_URL } from './dev-api';
import { devBilling } from './dev-billing';
import { devClock } from './dev-clock';
import { devNotifier } from './dev-notifier';
import { DevFrame } from './panel/dev-frame';

void devClock.follow();
startApp({ apiUrl: API_URL, clock: devClock, billing: devBilling, notifier: devNotifier }, DevFrame);
