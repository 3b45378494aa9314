import { ScrollView, View } from 'react-native';
import { version } from '../../package.json';
import { AppText } from '../components/common/AppText';
import { ChoiceChip } from '../components/common/ChoiceChip';
import { Icon } from '../components/common/Icon';
import { PageLayout } from '../components/common/PageLayout';
import { PillButton } from '../components/common/PillButton';
import { DisplayPreview } from '../components/settings/DisplayPreview';
import { SettingsRow, SettingsSection } from '../components/settings/SettingsSection';
import { ToggleSwitch } from '../components/settings/ToggleSwitch';
import { NOTE_NAMINGS } from '../domain/music/noteNames';
import { useLayout } from '../hooks/useLayout';
import { useSetting, useStores, useUpdateSettings } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';
import { colors } from '../theme/tokens';

const NAMING_LABELS = { letter: 'C D E', solfege: 'Do Re Mi' };

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { guide } = useStores();
  const { isShort, insets } = useLayout();
  const noteNaming = useSetting('noteNaming');
  const showIntervals = useSetting('showIntervals');
  const updateSettings = useUpdateSettings();
  const returnToGuide = () => navigation.popTo('Guide');
  const resetGuide = () => {
    guide.getState().resetGuide();
    returnToGuide();
  };

  return (
    <PageLayout eyebrow="Pipsqueak" title="Settings" onBack={returnToGuide}>
      <ScrollView
        contentContainerStyle={{
          gap: isShort ? 16 : 28,
          paddingTop: isShort ? 12 : 28,
          paddingBottom: insets.bottom + 24,
        }}
      >
        <SettingsSection title="Display">
          <DisplayPreview />
          <SettingsRow title="Note names" description="On the keys and in the display" hasDivider>
            <View role="radiogroup" aria-label="Note names" className="flex-row gap-2.5">
              {NOTE_NAMINGS.map((naming) => (
                <ChoiceChip
                  key={naming}
                  testID={`naming-${naming}`}
                  label={NAMING_LABELS[naming]}
                  text={NAMING_LABELS[naming]}
                  isSelected={naming === noteNaming}
                  style={{ paddingHorizontal: 20 }}
                  onPress={() => updateSettings({ noteNaming: naming })}
                />
              ))}
            </View>
          </SettingsRow>
          <SettingsRow title="Interval line" description="Name the distance between two notes" hasDivider>
            <ToggleSwitch
              testID="intervals-switch"
              label="Interval line"
              isOn={showIntervals}
              onPress={() => updateSettings({ showIntervals: !showIntervals })}
            />
          </SettingsRow>
        </SettingsSection>
        <SettingsSection title="Guide">
          <SettingsRow title="Reset the guide" description="Pip starts again from the first step">
            <PillButton testID="guide-reset" label="Reset" icon="restart" onPress={resetGuide} />
          </SettingsRow>
        </SettingsSection>
        <View className="flex-row items-center justify-center gap-2">
          <Icon name="shield-check-outline" size={20} color={colors.secondary} />
          <AppText size={14} color={colors.secondary} style={{ flexShrink: 1 }}>
            {`Everything stays on this device. Pipsqueak ${version}`}
          </AppText>
        </View>
      </ScrollView>
    </PageLayout>
  );
}
