import { memo } from 'react';
import { View } from 'react-native';
import { KEY_COUNT } from '../../../domain/keyboard/keyRange';
import { useLayout } from '../../../hooks/useLayout';
import { Light } from '../Light';
import { getHaloSize, LitPipe, UnlitPipes } from './PipeArtwork';
import { layOutPipes, type Pipe } from './pipeGeometry';

function PipeLight({ pipe, facadeHeight }: { pipe: Pipe; facadeHeight: number }) {
  const { width, height } = getHaloSize(pipe);
  const frame = { left: pipe.centerX - width / 2, top: facadeHeight - height, width, height };
  return (
    <Light testID={`light-pipe-${pipe.keyIndex}`} group="key" index={pipe.keyIndex} fades style={frame}>
      <LitPipe pipe={pipe} />
    </Light>
  );
}

export const PipeDisplay = memo(function PipeDisplay({ towerWidth }: { towerWidth: number }) {
  const { width, sidePadding, isShort, facade } = useLayout();
  const clearance = isShort ? 4 : 20;
  const maxHeight = facade.height - facade.topBarY - facade.buttonSize - clearance;
  const pipes = layOutPipes(sidePadding + 2, width - sidePadding - 2, towerWidth, maxHeight);
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden" style={{ pointerEvents: 'none' }}>
      <UnlitPipes pipes={pipes} width={width} height={facade.height} />
      {pipes.slice(0, KEY_COUNT).map((pipe) => (
        <PipeLight key={pipe.keyIndex} pipe={pipe} facadeHeight={facade.height} />
      ))}
    </View>
  );
});
