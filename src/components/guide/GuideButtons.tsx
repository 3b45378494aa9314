import { useLayout } from '../../hooks/useLayout';
import { useStores } from '../../hooks/useStores';
import { PillButton } from '../common/PillButton';

export function GuideButtons({ onOpenSettings }: { onOpenSettings(): void }) {
  const { restartGuide, skipGuide } = useStores().guide.getState();
  const size = useLayout().facade.buttonSize;
  return (
    <>
      <PillButton
        testID="guide-restart"
        label="Restart the guide"
        icon="restart"
        isIconOnly
        size={size}
        onPress={restartGuide}
      />
      <PillButton
        testID="settings-button"
        label="Settings"
        icon="cog"
        isIconOnly
        size={size}
        onPress={onOpenSettings}
      />
      <PillButton
        testID="guide-skip"
        label="Skip"
        size={size}

        onPress={skipGuide}
      />
    </>
  );
}
