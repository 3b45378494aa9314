import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../domain/recording/recording';
import { truncateName } from '../../domain/recording/recordingName';
import { useCommitOnUnmount } from '../../hooks/useCommitOnUnmount';
import { colors, fonts } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';

interface RenameFieldProps {
  initialName: string;
  /** Called once, when the field is removed for any reason. */
  onCommit(text: string): void;
  onClose(): void;
}

export function RenameField({ initialName, onCommit, onClose }: RenameFieldProps) {
  const [text, setText] = useState(initialName);
  useCommitOnUnmount(() => onCommit(text));
  return (
    <>
      <View className="min-h-[46px] flex-1 flex-row items-center gap-2 rounded-chip border border-accent bg-display px-3">
        <TextInput
          testID="rename-input"
          aria-label="Recording name"
          value={text}
          onChangeText={(nextText) => setText(truncateName(nextText.trimStart()))}
          onSubmitEditing={onClose}
          onBlur={onClose}
          autoFocus
          selectTextOnFocus
          disableFullscreenUI
          returnKeyType="done"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.5}
          selectionColor={colors.brass}
          style={{
            flex: 1,
            minWidth: 0,
            paddingVertical: 8,
            fontFamily: fonts.semibold,
            fontSize: 17,
            color: colors.primary,
            includeFontPadding: false,
          }}
        />
        <AppText size={12} color={colors.secondary}>
          {`${[...text].length}/${MAX_NAME_LENGTH}`}
        </AppText>
      </View>
      <PillButton
        testID="rename-confirm"
        label="Save the name"
        icon="check"
        variant="primary"
        isIconOnly
        size={48}
        onPress={onClose}
      />
    </>
  );
}
