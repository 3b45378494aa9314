import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { colors } from '../../theme/tokens';
import { MouseCharacter } from '../mouse/MouseCharacter';
import { AppText } from './AppText';
import { Overlay } from './Overlay';
import type { IconName } from './Icon';
import { PillButton } from './PillButton';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmIcon: IconName;
  cancelLabel: string;
  /** Makes the cancel button the prominent one. */
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmIcon,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { isNarrow, isShort } = useLayout();
  const isStacked = isNarrow && !isShort;
  return (
    <Overlay
      label={title}
      onDismiss={onCancel}
      style={{ alignItems: 'center', justifyContent: 'center', padding: 16 }}
    >
      <View className="w-full max-w-[540px] gap-4 rounded-[24px] border border-controlBorder bg-card p-5">
        <View className={isStacked ? 'items-center gap-3' : 'flex-row items-center gap-5'}>
          <MouseCharacter pose={isDestructive ? 'point' : 'cheer'} height={112} />
          <View className={isStacked ? 'w-full gap-2' : 'flex-1 gap-2'}>
            <AppText role="heading" size={20} weight="bold" numberOfLines={3}>
              {title}
            </AppText>
            <AppText size={15} color={colors.secondary}>
              {message}
            </AppText>
          </View>
        </View>
        <View
          className={
            isDestructive ? 'flex-row-reverse flex-wrap gap-3' : 'flex-row flex-wrap justify-end gap-3'
          }
        >
          <PillButton
            testID="dialog-cancel"
            label={cancelLabel}
            variant={isDestructive ? 'primary' : 'secondary'}
            size={48}
            style={{ minWidth: 112 }}
            onPress={onCancel}
          />
          <PillButton
            testID="dialog-confirm"
            label={confirmLabel}
            icon={confirmIcon}
            variant={isDestructive ? 'danger' : 'primary'}
            size={48}
            onPress={onConfirm}
          />
        </View>
      </View>
    </Overlay>
  );
}
