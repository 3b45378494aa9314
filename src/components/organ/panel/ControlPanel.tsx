import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clampNumber } from '../../../domain/math';
import { useLayout } from '../../../hooks/useLayout';
import { useAudioStore } from '../../../hooks/useStores';
import { colors } from '../../../theme/tokens';
import { Caption } from '../../common/AppText';
import type { GradientStop } from '../../common/GradientFill';
import { MetronomeControl } from '../../metronome/MetronomeControl';
import { WoodSurface } from '../WoodSurface';
import { AudioBanner } from './AudioBanner';
import { OctaveSwitch } from './OctaveSwitch';
import { StopKnob } from './StopKnob';
import { StopLabel } from './StopLabel';
import { VolumeSlider } from './VolumeSlider';

const SHADING: GradientStop[] = [
  [0, colors.accentLight, 0.14],
  [0.2, colors.black, 0],
  [0.7, colors.black, 0.08],
  [1, colors.black, 0.45],
];

function CaptionedControl({ caption, children }: { caption: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <View aria-hidden className="items-center">
        <Caption color={colors.onWood}>{caption}</Caption>
      </View>
      <View className="h-12 justify-center">{children}</View>
    </View>
  );
}

export function ControlPanel({ onOpenMetronome }: { onOpenMetronome(): void }) {
  const { panel, sidePadding, contentWidth, isWide: isLarge } = useLayout();
  const hasAudioFailed = useAudioStore((state) => state.hasFailed);

  const stopControls = (
    <View className="flex-1 flex-row items-center" style={{ gap: isLarge ? 16 : 8 }}>
      <StopKnob size={isLarge ? 112 : 66} />
      <StopLabel isLarge={isLarge} />
    </View>
  );
  const octaveSwitch = <OctaveSwitch isLarge={isLarge} />;
  const metronomeControl = <MetronomeControl isLarge={isLarge} onOpenSheet={onOpenMetronome} />;
  // The banner takes the volume's slot, so it covers neither a key nor the display.
  const volumeControl = (
    <View
      style={{
        width: isLarge
          ? 184
          : hasAudioFailed || panel.variant === 'stacked'
            ? 126
            : clampNumber(contentWidth - 542, 84, 170),
      }}
    >
      {hasAudioFailed ? <AudioBanner isLarge={isLarge} /> : <VolumeSlider />}
    </View>
  );

  return (
    <View className="z-10 border-t-[3px] border-brass" style={{ height: panel.height }}>
      <WoodSurface shading={SHADING} />
      <View className="flex-1 justify-center" style={{ paddingHorizontal: sidePadding }}>
        {panel.variant === 'wide' && (
          <View className="flex-row items-center gap-5">
            {stopControls}
            <CaptionedControl caption="Octave">{octaveSwitch}</CaptionedControl>
            <CaptionedControl caption="Volume">{volumeControl}</CaptionedControl>
            <CaptionedControl caption="Metronome">{metronomeControl}</CaptionedControl>
          </View>
        )}
        {panel.variant === 'compact' && (
          <View className="flex-row items-center gap-1.5">
            {stopControls}
            {octaveSwitch}
            {volumeControl}
            {metronomeControl}
          </View>
        )}
        {panel.variant === 'stacked' && (
          <View className="gap-1.5">
            <View className="flex-row items-center gap-1">
              {stopControls}
              {volumeControl}
            </View>
            <View className="flex-row justify-between px-1">
              {octaveSwitch}
              {metronomeControl}
            </View>
          </View>
        )}
      </View>
    </View>
  );
}
