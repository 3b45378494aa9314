import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { RecordingSummary } from '../../domain/recording/recording';
import { useLayout } from '../../hooks/useLayout';
import { useSoftKeyboardHeight } from '../../hooks/useSoftKeyboardHeight';
import type { MenuAnchor } from './RecordingMenu';
import { RecordingRow } from './RecordingRow';

interface RecordingListProps {
  recordings: readonly RecordingSummary[];
  renamedId: string | undefined;
  onLoad(recording: RecordingSummary): void;
  onOpenMenu(recording: RecordingSummary, anchor: MenuAnchor): void;
  onEndRename(): void;
}

export function RecordingList({
  recordings,
  renamedId,
  onLoad,
  onOpenMenu,
  onEndRename,
}: RecordingListProps) {
  const { height, insets, isShort } = useLayout();
  const listRef = useRef<FlashListRef<RecordingSummary>>(null);
  const renamedIndex = recordings.findIndex(({ id }) => id === renamedId);
  const isTyping = useSoftKeyboardHeight() > 0 && renamedIndex >= 0;

  // On a phone, only the top of the list stays above the soft keyboard.
  useEffect(() => {
    if (isTyping) void listRef.current?.scrollToIndex({ index: renamedIndex, animated: true });
  }, [isTyping, renamedIndex]);

  return (
    <FlashList
      ref={listRef}
      data={recordings}
      extraData={renamedId}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="always"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingTop: isShort ? 10 : 22,
        paddingBottom: renamedIndex >= 0 ? height : insets.bottom + 12,
      }}
      renderItem={({ item }) => (
        <RecordingRow
          recording={item}
          isRenaming={item.id === renamedId}
          onLoad={() => onLoad(item)}
          onOpenMenu={(anchor) => onOpenMenu(item, anchor)}
          onEndRename={onEndRename}
        />
      )}
    />
  );
}
