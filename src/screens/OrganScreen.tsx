import { View } from 'react-native';
import { MouseButton } from '../components/mouse/MouseButton';
import { getTopBarAvailableWidth, OrganFacade } from '../components/organ/facade/OrganFacade';
import { Instrument } from '../components/organ/Instrument';
import { TopBar } from '../components/organ/TopBar';
import { RecordingsButton } from '../components/recordings/RecordingsButton';
import { TransportControls } from '../components/transport/TransportControls';
import { useBackPress } from '../hooks/useBackPress';
import { useLayout } from '../hooks/useLayout';
import { useStores } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

export function OrganScreen({ navigation }: ScreenProps<'Organ'>) {
  const layout = useLayout();
  const { transport } = useStores();
  useBackPress(() => {
    transport.getState().stopTransport();
    return false;
  });
  // The guide replaces this screen, so that only one keyboard is ever mounted.
  const openGuide = () => navigation.reset({ routes: [{ name: 'Guide' }] });
  return (
    <Instrument>
      <TopBar>
        <TransportControls canRecord canUnload maxWidth={getTopBarAvailableWidth(layout)} />
        <View className="flex-1" />
        <RecordingsButton onPress={() => navigation.navigate('Recordings')} />
        <MouseButton
          size={layout.facade.buttonSize}

          onPress={openGuide}
        />
      </TopBar>
      <OrganFacade />
    </Instrument>
  );
}
