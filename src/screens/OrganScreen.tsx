import { View } from 'react-native';
import { MouseButton } from '../components/mouse/MouseButton';
import { OrganFacade } from '../components/organ/facade/OrganFacade';
import { Instrument } from '../components/organ/Instrument';
import { TopBar } from '../components/organ/TopBar';
import { useLayout } from '../hooks/useLayout';
import type { ScreenProps } from '../navigation/routes';

export function OrganScreen({ navigation }: ScreenProps<'Organ'>) {
  const { facade } = useLayout();
  // The guide replaces this screen, so that only one keyboard is ever mounted.
  const openGuide = () => navigation.reset({ routes: [{ name: 'Guide' }] });
  return (
    <Instrument>
      <TopBar>
        <View className="flex-1" />
        <MouseButton size={facade.buttonSize} onPress={openGuide} />
      </TopBar>
      <OrganFacade />
    </Instrument>
  );
}
