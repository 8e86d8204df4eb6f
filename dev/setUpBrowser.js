// Gives a browser what the native projects give a phone. Import it before the app.
import './browser.css';
import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import { Asset } from 'expo-asset';
import { loadAsync } from 'expo-font';
import { Dimensions, I18nManager, TextInput } from 'react-native';

I18nManager.isRTL = true;
I18nManager.getConstants = () => ({ isRTL: true });
document.documentElement.dir = 'rtl';

// `?fontScale=2` stands for the system's font size.
const fontScale = Number(new URLSearchParams(window.location.search).get('fontScale') ?? 1);
Dimensions.get('window').fontScale = fontScale;
document.documentElement.style.setProperty('--font-scale', fontScale);

// The bottom sheet's input calls this on blur; react-native-web has it under an older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// A browser scrolls even a clipped container to a focused input, which displaces an opening sheet.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target.tagName === 'DIV' && getComputedStyle(target).overflowY === 'hidden') {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);

// The player would otherwise download its engine.
setWasmUrl(
  Asset.fromModule(require('../node_modules/@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm'))
    .uri,
);

loadAsync({
  'Vazirmatn-Regular': require('../src/shared/assets/fonts/Vazirmatn-Regular.ttf'),
  'Vazirmatn-Medium': require('../src/shared/assets/fonts/Vazirmatn-Medium.ttf'),
  'Vazirmatn-Bold': require('../src/shared/assets/fonts/Vazirmatn-Bold.ttf'),
});
