import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { startAfterUserGesture } from './browserAudio';
import { mapEscapeToBack } from './browserBack';
import { trapFocusInDialogs } from './browserDialogs';
import { ComputerKeyboard } from './ComputerKeyboard';
import { applyScenario } from './scenarios';

const deviceServices = createDeviceServices();

async function startBrowserPreview() {
  const services = await applyScenario(new URLSearchParams(window.location.search).get('scenario'), {
    ...deviceServices,
    audioEngine: startAfterUserGesture(deviceServices.audioEngine),
    device: mapEscapeToBack(deviceServices.device),
  });
  trapFocusInDialogs();
  registerRootComponent(() => (
    <App services={services}>
      <ComputerKeyboard />
    </App>
  ));
}

if (Platform.OS === 'web') void startBrowserPreview();
else registerRootComponent(() => <App services={deviceServices} />);
