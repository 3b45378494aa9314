import { Image, View } from 'react-native';
import walnutImage from '../../../assets/walnut.jpg';
import { GradientFill, type GradientStop } from '../common/GradientFill';

/** Fills its parent. The grain is an image because native SVG has no turbulence filter. */
export function WoodSurface({ shading }: { shading: readonly GradientStop[] }) {
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden bg-walnut">
      <Image source={walnutImage} resizeMode="stretch" style={{ width: '100%', height: '100%' }} />
      <GradientFill stops={shading} />
    </View>
  );
}
