import './setUpBrowser.js';
import { registerRootComponent } from 'expo';
import { createRuntime } from '../src/app/createRuntime.js';
import { DevRoot } from './DevRoot.jsx';
import { createDevServices } from './createDevServices.js';
import { loadSampleReminders } from './sampleReminders.js';

const runtime = createRuntime(createDevServices(new URLSearchParams(window.location.search)));

// For the browser console, the end-to-end tests and the screenshots.
window.yadaneh = { ...runtime, loadSampleReminders: () => loadSampleReminders(runtime) };

registerRootComponent(() => <DevRoot runtime={runtime} />);
