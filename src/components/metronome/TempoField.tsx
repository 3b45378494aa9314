import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_BPM, MIN_BPM } from '../../domain/metronome/limits';
import { getTempoName, parseBpm } from '../../domain/metronome/tempo';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCommitOnUnmount } from '../../hooks/useCommitOnUnmount';
import { useSetting, useUpdateSettings } from '../../hooks/useStores';
import { colors, fonts } from '../../theme/tokens';
import { AppText } from '../common/AppText';

const MAX_TEXT_LENGTH = 12;
const REJECTION_MESSAGE = `Use a number, ${MIN_BPM}–${MAX_BPM}`;

export function TempoField() {
  const bpm = useSetting('bpm');
  const updateSettings = useUpdateSettings();
  const [draft, setDraft] = useState<{ text: string; isRejected: boolean } | null>(null);

  // Another control has changed the tempo, which replaces what was typed.
  const [shownBpm, setShownBpm] = useState(bpm);
  if (shownBpm !== bpm) {
    setShownBpm(bpm);
    setDraft(null);
  }

  function commitDraft() {
    if (!draft || draft.isRejected) return;
    const typedBpm = parseBpm(draft.text);
    if (typedBpm !== null) updateSettings({ bpm: typedBpm });
    setDraft(typedBpm === null ? { ...draft, isRejected: true } : null);
  }
  useCommitOnUnmount(commitDraft);
  useAnnouncement(draft?.isRejected ? REJECTION_MESSAGE : '', false);

  return (
    <View className="flex-1 items-center gap-1">
      <View className="w-full max-w-[150px] border-b-2 border-inactive">
        <TextInput
          testID="bpm-input"
          aria-label="Tempo in beats per minute"
          value={draft && !draft.isRejected ? draft.text : String(bpm)}
          onChangeText={(text) => setDraft({ text, isRejected: false })}
          onSubmitEditing={commitDraft}
          onBlur={commitDraft}
          inputMode="decimal"
          returnKeyType="done"
          keyboardAppearance="dark"
          maxLength={MAX_TEXT_LENGTH}
          selectTextOnFocus
          disableFullscreenUI
          allowFontScaling={false}
          selectionColor={colors.brass}
          style={{
            height: 72,
            padding: 0,
            fontFamily: fonts.bold,
            fontSize: 56,
            color: colors.primary,
            textAlign: 'center',
            includeFontPadding: false,
          }}
        />
      </View>
      <AppText
        size={14}
        color={draft?.isRejected ? colors.dangerText : colors.secondary}
        style={{ textAlign: 'center' }}
      >
        {draft?.isRejected ? REJECTION_MESSAGE : `BPM · ${getTempoName(bpm)}`}
      </AppText>
    </View>
  );
}
