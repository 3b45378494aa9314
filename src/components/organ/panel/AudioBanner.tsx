import { useAudioStore } from '../../../hooks/useStores';
import { colors } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { TouchButton } from '../../common/TouchButton';

const MESSAGE = 'Sound unavailable – tap to retry';

export function AudioBanner({ isLarge }: { isLarge: boolean }) {
  const startAudio = useAudioStore((state) => state.startAudio);
  return (
    <TouchButton
      testID="audio-banner"
      label={MESSAGE}
      aria-live="assertive"
      onPress={startAudio}
      className="h-12 flex-row items-center justify-center gap-2 rounded-chip border border-danger bg-dangerSurface px-1"
    >
      {isLarge && <Icon name="volume-off" color={colors.dangerText} />}
      <AppText
        size={isLarge ? 13 : 12}
        weight="medium"
        style={{ maxWidth: isLarge ? 128 : 116, textAlign: 'center' }}
      >
        {MESSAGE}
      </AppText>
    </TouchButton>
  );
}
