import { memo } from 'react';
import { View } from 'react-native';
import { KEY_COUNT } from '../../../domain/keyboard/keyRange';
import { useKeyActivity } from '../../../hooks/useKeyActivity';
import { useLayout } from '../../../hooks/useLayout';
import { ACTIVITY_OPACITIES } from '../activityOpacities';
import { Glow } from './Glow';
import { getHaloSize, LitPipe, UnlitPipes } from './PipeArtwork';
import { layOutPipes, type Pipe } from './pipeGeometry';

function PipeLight({ pipe, facadeHeight }: { pipe: Pipe; facadeHeight: number }) {
  const activity = useKeyActivity(pipe.keyIndex);
  const { width, height } = getHaloSize(pipe);
  return (
    <Glow
      testID={`pipe-${pipe.keyIndex}`}
      opacity={ACTIVITY_OPACITIES[activity]}
      frame={{ left: pipe.centerX - width / 2, top: facadeHeight - height, width, height }}
    >
      <LitPipe pipe={pipe} />
    </Glow>
  );
}

export const PipeDisplay = memo(function PipeDisplay({ towerWidth }: { towerWidth: number }) {
  const { width, sidePadding, isShort, facade } = useLayout();
  const clearance = isShort ? 4 : 20;
  const maxHeight = facade.height - facade.topBarY - facade.buttonSize - clearance;
  const pipes = layOutPipes(sidePadding + 2, width - sidePadding - 2, towerWidth, maxHeight);
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      <UnlitPipes pipes={pipes} width={width} height={facade.height} />
      {pipes.slice(0, KEY_COUNT).map((pipe) => (
        <PipeLight key={pipe.keyIndex} pipe={pipe} facadeHeight={facade.height} />
      ))}
    </View>
  );
});
