import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getGuideStep } from '../../domain/guide/guideSteps';
import { clampNumber } from '../../domain/math';
import { useLayout } from '../../hooks/useLayout';
import { useGuideStore } from '../../hooks/useStores';
import { MOUSE_ASPECT_RATIO } from '../mouse/MouseArtwork';
import { ChordDisplay, type ChordDisplayProps } from '../organ/facade/ChordDisplay';
import { PipeDisplay } from '../organ/facade/PipeDisplay';
import { PitchClassIndicator } from '../organ/facade/PitchClassIndicator';
import { TopBar } from '../organ/TopBar';
import { TransportControls } from '../transport/TransportControls';
import { ControlHighlight } from './ControlHighlight';
import { GoalChips } from './GoalChips';
import { GuideBubble } from './GuideBubble';
import { GuideMouse } from './GuideMouse';
import { GuideProgress } from './GuideProgress';

const GAP = 8;

interface ArrangementProps {
  buttons: ReactNode;
  /** The record button and the loaded recording, in the steps that teach them. */
  transport: ReactNode;
}

function GuideDisplay(props: ChordDisplayProps) {
  return (
    <View>
      <ChordDisplay {...props} />
      <ControlHighlight control="display" />
    </View>
  );
}

/** A tablet: Pip, the bubble and the display side by side, before dimmed pipes. */
function WideArrangement({ buttons, transport }: ArrangementProps) {
  const { sidePadding, contentWidth, facade } = useLayout();
  const top = facade.topBarY + facade.buttonSize + GAP;
  const height = facade.height - top;
  const mouseHeight = Math.min(height * 0.9, contentWidth * 0.25);
  const display = { width: contentWidth * 0.25, height: clampNumber(height * 0.31, 76, 110) };
  const bubbleWidth = contentWidth - mouseHeight * MOUSE_ASPECT_RATIO - display.width - 44;
  return (
    <>
      <View className="absolute inset-0 opacity-25">
        <PipeDisplay towerWidth={contentWidth / 3} />
      </View>
      <View
        className="absolute flex-row items-center justify-between"
        style={{ top, bottom: 0, left: sidePadding, right: sidePadding }}
      >
        <View className="-mb-1.5 self-end">
          <GuideMouse height={mouseHeight} />
        </View>
        <GuideBubble variant="card" width={bubbleWidth} height={Math.min(height - 20, 220)} />
        <View className="mb-4 items-center gap-1.5 self-end">
          <PitchClassIndicator size={Math.min(height - display.height - 26, display.width * 0.75)} />
          <GuideDisplay {...display} />
        </View>
      </View>
      <TopBar>
        <View className="flex-1">{transport}</View>
        <View className="w-[28%] items-center">
          <GuideProgress />
        </View>
        <View className="flex-1 flex-row justify-end gap-2.5">{buttons}</View>
      </TopBar>
    </>
  );
}

/** A phone: Pip at the left of two low rows. */
function ShortArrangement({ buttons, transport }: ArrangementProps) {
  const { sidePadding, contentWidth, facade, insets } = useLayout();
  const mouseHeight = Math.min(facade.height - insets.top - 10, contentWidth * 0.16);
  const mouseWidth = mouseHeight * MOUSE_ASPECT_RATIO;
  const rowHeight = facade.height - facade.topBarY - facade.buttonSize - 10;
  const displayWidth = clampNumber(contentWidth * 0.27, 176, 240);
  return (
    <>
      <View className="absolute -bottom-1" style={{ left: sidePadding }}>
        <GuideMouse height={mouseHeight} />
      </View>
      <View className="absolute bottom-1.5 flex-row" style={{ right: sidePadding, gap: GAP }}>
        <GuideBubble
          variant="strip"
          width={contentWidth - mouseWidth - displayWidth - 2 * GAP}
          height={rowHeight}
        />
        <GuideDisplay width={displayWidth} height={rowHeight} hasRoseWindow />
      </View>
      <TopBar>
        <View className="flex-1 flex-row items-center gap-3 pr-1.5" style={{ marginLeft: mouseWidth + GAP }}>
          {transport}
          <View className="min-w-[80px] flex-1">
            <GuideProgress />
          </View>
          <GoalChips size={34} isOnBubble={false} />
        </View>
        {buttons}
      </TopBar>
    </>
  );
}

/** A tall window: the buttons, then Pip and the bubble, then the chips and the display. */
function StackedArrangement({ buttons, transport }: ArrangementProps) {
  const { sidePadding, contentWidth, facade } = useLayout();
  const top = facade.topBarY + facade.buttonSize + GAP;
  const displayHeight = clampNumber((facade.height - top) * 0.28, 68, 110);
  const bubbleHeight = Math.min(facade.height - top - displayHeight - 2 * GAP, 240);
  const isLarge = contentWidth >= 700 && bubbleHeight >= 200;
  const mouseHeight = Math.min(bubbleHeight, contentWidth * 0.28);
  return (
    <>
      <View
        className="absolute justify-evenly"
        style={{ top: top - GAP, bottom: 0, left: sidePadding, right: sidePadding }}
      >
        <View className="flex-row items-center justify-between">
          <GuideMouse height={mouseHeight} />
          <GuideBubble
            variant={isLarge ? 'card' : 'smallCard'}
            width={contentWidth - mouseHeight * MOUSE_ASPECT_RATIO - GAP}
            height={bubbleHeight}
          />
        </View>
        <View className="flex-row items-center" style={{ gap: GAP }}>
          <View className={transport ? 'flex-1' : 'flex-1 items-center'}>
            {transport || (!isLarge && <GoalChips size={36} isOnBubble={false} />)}
          </View>
          <GuideDisplay width={Math.max(172, contentWidth * 0.4)} height={displayHeight} hasRoseWindow />
        </View>
      </View>
      <TopBar>
        <View className="flex-1 px-1.5">
          <GuideProgress />
        </View>
        {buttons}
      </TopBar>
    </>
  );
}

/** Takes the place of the organ's facade, so the bubble never covers a key or a control. */
export function GuideFacade({ buttons }: { buttons: ReactNode }) {
  const { isShort, isWide } = useLayout();
  const step = useGuideStore((state) => getGuideStep(state.stepIndex));
  const Arrangement = isShort ? ShortArrangement : isWide ? WideArrangement : StackedArrangement;
  // An overdub hides the play button, so the step that asks for playback has no record button.
  const transport = step.transport && (
    <TransportControls canRecord={step.goal.type !== 'listen'} canUnload={false} />
  );
  return <Arrangement buttons={buttons} transport={transport} />;
}
