import { createDevice } from './src/device/createDevice';
import { startApp } from './src/shell/startApp';

startApp(createDevice());
