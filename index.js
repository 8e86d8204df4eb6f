import { registerRootComponent } from 'expo';
import { App } from './src/app/App.jsx';
import { createDeviceServices } from './src/app/createDeviceServices.js';
import { createRuntime } from './src/app/createRuntime.js';
import { installGlobalErrorHandler } from './src/app/installGlobalErrorHandler.js';
import { defineBackgroundTasks } from './src/notifications/background/defineBackgroundTasks.js';

const runtime = createRuntime(createDeviceServices());

installGlobalErrorHandler(runtime.services.reportCrash);
// At the top level, because the OS can start this process without mounting a component.
defineBackgroundTasks(runtime);
registerRootComponent(() => <App runtime={runtime} />);
