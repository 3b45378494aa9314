import { useCallback } from 'react';
import { GuideFacade } from '../components/guide/GuideFacade';
import { Instrument } from '../components/organ/Instrument';
import { useGuideSession } from '../hooks/useGuideSession';
import type { ScreenProps } from '../navigation/routes';

export function GuideScreen({ navigation }: ScreenProps<'Guide'>) {
  useGuideSession(useCallback(() => navigation.replace('Organ'), [navigation]));
  return (
    <Instrument>
      <GuideFacade onOpenSettings={() => navigation.navigate('Settings')} />
    </Instrument>
  );
}
