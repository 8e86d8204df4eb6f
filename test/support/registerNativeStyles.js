// Stands for global.css, so that rendered tests see the styles that a phone gets.
import { StyleSheet } from 'react-native-css-interop';
import 'react-native-css-interop/dist/runtime/components';

StyleSheet.registerCompiled(JSON.parse(process.env.COMPILED_NATIVE_STYLES));
