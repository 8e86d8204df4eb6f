import { View } from 'react-native';
import { App } from '../src/app/App.jsx';
import { DevicePanel } from './panel/DevicePanel.jsx';

export function DevRoot({ runtime }) {
  return (
    <div className="workbench">
      <main className="phone">
        <View dir="rtl" style={{ flex: 1 }}>
          <App runtime={runtime} />
        </View>
      </main>
      <DevicePanel runtime={runtime} />
    </div>
  );
}
