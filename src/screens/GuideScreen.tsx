import { useCallback } from 'react';
import { GuideButtons } from '../components/guide/GuideButtons';
import { GuideFacade } from '../components/guide/GuideFacade';
import { Instrument } from '../components/organ/Instrument';
import { useGuideSession } from '../hooks/useGuideSession';
import type { ScreenProps } from '../navigation/routes';

export function GuideScreen({ navigation, route }: ScreenProps<'Guide'>) {
  useGuideSession(useCallback(() => navigation.replace('Organ', { isOpenedByTap: true }), [navigation]));
  return (
    <Instrument>
      <GuideFacade
        buttons={
          <GuideButtons
            isOpenedByTap={route.params?.isOpenedByTap ?? false}
            onOpenSettings={() => navigation.navigate('Settings')}
          />
        }
      />
    </Instrument>
  );
}
