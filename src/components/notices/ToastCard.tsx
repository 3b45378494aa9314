import { View, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLifecycleStore } from '../../hooks/useStores';
import { applyOpacity, colors } from '../../theme/tokens';
import { AppText, FontScaleLimit } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PillButton } from '../common/PillButton';
import type { ToastContent } from './describeNotice';

const SHADOW = `0 6px 20px ${applyOpacity(colors.black, 0.6)}`;

export function ToastCard({
  content: { icon, isError, title, detail, action },
  placement,
  onHide,
}: {
  content: ToastContent;
  placement: ViewStyle;
  onHide(): void;
}) {
  const isInstrumentFocused = useLifecycleStore((state) => state.isInstrumentFocused);
  const shownAction = action?.needsInstrument && !isInstrumentFocused ? undefined : action;
  useAnnouncement(detail ? `${title}. ${detail}` : title, false);
  return (
    <FontScaleLimit value={isInstrumentFocused ? 1 : 1.3}>
      <View
        testID="toast"
        // Otherwise the library's PanResponder takes the touch, which cancels the button's gesture on Android.
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        className={`min-h-[52px] flex-row items-center gap-2 rounded-[26px] bg-bubble py-1 pl-3 ${shownAction ? 'pr-1' : 'pr-5'}`}
        style={{ ...placement, boxShadow: SHADOW }}
      >
        <Icon name={icon} size={24} color={isError ? colors.felt : colors.onBubbleCaption} />
        <View accessible role="alert" style={{ flexShrink: 1 }}>
          <AppText size={14} weight="semibold" color={colors.onBubble} numberOfLines={2}>
            {title}
          </AppText>
          {detail && (
            <AppText size={12} color={colors.onBubble}>
              {detail}
            </AppText>
          )}
        </View>
        {shownAction && (
          <PillButton
            testID="toast-action"
            label={shownAction.label}
            variant="primary"
            onPress={() => {
              onHide();
              shownAction.run();
            }}
          />
        )}
      </View>
    </FontScaleLimit>
  );
}
