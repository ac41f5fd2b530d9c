import { createDevice } from './src/device/createDevice';
import { prepareOfflineStart } from './src/device/offlineStart';
import { startApp } from './src/shell/startApp';

startApp(createDevice());
prepareOfflineStart();
