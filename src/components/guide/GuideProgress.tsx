import { View } from 'react-native';
import { GUIDE_STEPS } from '../../domain/guide/guideSteps';
import { useGuideStore } from '../../hooks/useStores';

export function GuideProgress() {
  const stepIndex = useGuideStore((state) => state.stepIndex);
  return (
    <View
      testID="guide-progress"
      accessible
      role="progressbar"
      aria-label="Guide progress"
      aria-valuemin={1}
      aria-valuemax={GUIDE_STEPS.length}
      aria-valuenow={stepIndex + 1}
      aria-valuetext={`Step ${stepIndex + 1} of ${GUIDE_STEPS.length}`}
      className="w-full max-w-[350px] flex-row justify-between"
    >
      {GUIDE_STEPS.map((_step, index) => (
        <View
          key={index}
          className={`h-1.5 rounded-full ${index <= stepIndex ? 'bg-accent' : 'bg-inactive'}`}
          style={{ width: `${80 / GUIDE_STEPS.length}%` }}
        />
      ))}
    </View>
  );
}
