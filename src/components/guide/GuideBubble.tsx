import { View } from 'react-native';
import { getGuideStep, GUIDE_STEPS } from '../../domain/guide/guideSteps';
import { resolveNotePlaceholders } from '../../domain/guide/guideText';
import { getStepMessage } from '../../domain/guide/stepProgress';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useGuideStore, useSetting, useStores } from '../../hooks/useStores';
import { fitTextWithBreak } from '../../theme/textFit';
import { colors, MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText, Caption } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PillButton } from '../common/PillButton';
import { TouchButton } from '../common/TouchButton';
import { SpeechBubble } from '../mouse/SpeechBubble';
import { GoalChips } from './GoalChips';

/** `card` has a caption and a footer with the chips; `strip` is one low row. */
type BubbleVariant = 'card' | 'smallCard' | 'strip';

const METRICS = {
  card: { padding: 24, maxFontSize: 27, captionHeight: 24, buttonSize: 48 },
  smallCard: { padding: 12, maxFontSize: 22, captionHeight: 0, buttonSize: MIN_TOUCH_SIZE },
};
const STRIP_TEXT_LEFT = 38;
const NEXT_LABEL_MIN_WIDTH = 420;

function useMessage(): string {
  const template = useGuideStore(({ stepIndex, progress }) =>
    getStepMessage(getGuideStep(stepIndex), progress),
  );
  const message = resolveNotePlaceholders(template, useSetting('noteNaming'));
  useAnnouncement(message);
  return message;
}

function MessageText({
  message,
  width,
  height,
  maxFontSize,
}: {
  message: string;
  width: number;
  height: number;
  maxFontSize: number;
}) {
  // A beginning reader follows more easily when the last sentence starts its own line.
  const { text, fontSize } = fitTextWithBreak(message, /^.*[.!?] /, { width, height }, maxFontSize);
  return (
    <View className="justify-center" style={{ width, height }}>
      <AppText testID="guide-message" size={fontSize} weight="semibold" color={colors.onBubble}>
        {text}
      </AppText>
    </View>
  );
}

function NextButton({ size, isIconOnly }: { size: number; isIconOnly: boolean }) {
  const { guide } = useStores();
  const isLastStep = useGuideStore((state) => state.stepIndex === GUIDE_STEPS.length - 1);
  return (
    <PillButton
      testID="guide-next"
      variant="primary"
      label={isLastStep ? 'Play' : 'Next'}
      trailingIcon={isLastStep ? 'piano' : 'chevron-right'}
      isIconOnly={isIconOnly}
      size={size}
      onPress={guide.getState().goToNextStep}
    />
  );
}

/** Pip's words. A tap on the bubble plays the step's demonstration. */
export function GuideBubble({
  variant,
  width,
  height,
}: {
  variant: BubbleVariant;
  width: number;
  height: number;
}) {
  const { guide } = useStores();
  const stepIndex = useGuideStore((state) => state.stepIndex);
  const message = useMessage();
  const buttonProps = {
    testID: 'guide-bubble',
    label: message,
    accessibilityHint: 'Pip plays it for you',
    'aria-live': 'polite',
    onPress: guide.getState().playDemonstration,
  } as const;
  const listenIcon = (
    <Icon name="volume-high" size={variant === 'card' ? 26 : 22} color={colors.onBubbleCaption} />
  );

  if (variant === 'strip') {
    const showsNextLabel = width >= NEXT_LABEL_MIN_WIDTH;
    const textWidth = width - STRIP_TEXT_LEFT - (showsNextLabel ? 116 : 60);
    return (
      <SpeechBubble className="flex-row items-center pr-2" style={{ width, height }}>
        <TouchButton {...buttonProps} className="h-full flex-1 flex-row items-center gap-1.5 pl-2.5">
          {listenIcon}
          <MessageText message={message} width={textWidth} height={height - 6} maxFontSize={17} />
        </TouchButton>
        <NextButton size={MIN_TOUCH_SIZE} isIconOnly={!showsNextLabel} />
      </SpeechBubble>
    );
  }

  const { padding, maxFontSize, captionHeight, buttonSize } = METRICS[variant];
  return (
    <SpeechBubble style={{ width, height }}>
      <TouchButton {...buttonProps} className="flex-1" style={{ padding }}>
        {captionHeight > 0 && (
          <View style={{ height: captionHeight }}>
            <Caption
              color={colors.onBubbleCaption}
            >{`${getGuideStep(stepIndex).chapter} · Step ${stepIndex + 1} of ${GUIDE_STEPS.length}`}</Caption>
          </View>
        )}
        <MessageText
          message={message}
          width={width - 2 * padding}
          height={height - 2.4 * padding - captionHeight - buttonSize}
          maxFontSize={maxFontSize}
        />
        <View
          className="absolute justify-center"
          style={
            variant === 'card'
              ? { top: padding - 8, right: padding }
              : { left: padding, bottom: padding, height: buttonSize }
          }
        >
          {listenIcon}
        </View>
      </TouchButton>
      {variant === 'card' && (
        <View
          className="absolute justify-center"
          style={{ left: padding, bottom: padding, height: buttonSize, pointerEvents: 'none' }}
        >
          <GoalChips size={buttonSize} isOnBubble />
        </View>
      )}
      <View className="absolute" style={{ right: padding, bottom: padding }}>
        <NextButton size={buttonSize} isIconOnly={false} />
      </View>
    </SpeechBubble>
  );
}
