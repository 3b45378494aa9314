import { useCallback } from 'react';
import { GuideButtons } from '../components/guide/GuideButtons';
import { GuideFacade } from '../components/guide/GuideFacade';
import { Instrument } from '../components/organ/Instrument';
import { useGuideSession } from '../hooks/useGuideSession';
import type { ScreenProps } from '../navigation/routes';

export function GuideScreen({ navigation }: ScreenProps<'Guide'>) {
  useGuideSession(useCallback(() => navigation.replace('Organ'), [navigation]));
  return (
    <Instrument>
      <GuideFacade buttons={<GuideButtons onOpenSettings={() => navigation.navigate('Settings')} />} />
    </Instrument>
  );
}
