import { View } from 'react-native';
import { clampNumber } from '../../domain/math';
import type { RecordingSummary } from '../../domain/recording/recording';
import { useLayout } from '../../hooks/useLayout';
import { applyOpacity, colors } from '../../theme/tokens';
import { AppText, FontScaleLimit } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Overlay } from '../common/Overlay';
import { TouchButton } from '../common/TouchButton';
import { getDisplayName } from './recordingText';

export type RecordingAction = 'rename' | 'removeLayer' | 'delete';

/** The row's edges in the window. */
export interface MenuAnchor {
  right: number;
  top: number;
}

const ITEM_HEIGHT = 48;
const MARGIN = 10;
const MENU_BUTTON_WIDTH = 54;
const ITEMS = [
  { action: 'rename', testID: 'rename-action', label: 'Rename', icon: 'pencil-outline', minLayerCount: 1 },
  {
    action: 'removeLayer',
    testID: 'remove-layer-action',
    label: 'Remove last layer',
    icon: 'undo-variant',
    minLayerCount: 2,
  },
  { action: 'delete', testID: 'delete-action', label: 'Delete', icon: 'trash-can-outline', minLayerCount: 0 },
] as const;

interface RecordingMenuProps {
  recording: RecordingSummary;
  anchor: MenuAnchor;
  onSelect(action: RecordingAction): void;
  onDismiss(): void;
}

export function RecordingMenu({ recording, anchor, onSelect, onDismiss }: RecordingMenuProps) {
  const { width, height, insets } = useLayout();
  const items = ITEMS.filter(({ minLayerCount }) => recording.layers.length >= minLayerCount);
  const menuHeight = items.length * ITEM_HEIGHT + MARGIN;
  // Beside the row's menu button, and inside the window.
  const top = clampNumber(
    anchor.top + MARGIN,
    insets.top + MARGIN,
    height - insets.bottom - menuHeight - MARGIN,
  );
  return (
    <Overlay label={`Options for ${getDisplayName(recording)}`} backdropOpacity={0.25} onDismiss={onDismiss}>
      <FontScaleLimit value={1.3}>
        <View
          role="menu"
          className="absolute min-w-[230px] rounded-card border border-controlBorder bg-control py-1"
          style={{
            top,
            right: width - anchor.right + MENU_BUTTON_WIDTH,
            boxShadow: `0 12px 30px ${applyOpacity(colors.black, 0.6)}`,
          }}
        >
          {items.map(({ action, testID, label, icon }) => {
            const color = action === 'delete' ? colors.dangerText : colors.primary;
            return (
              <TouchButton
                key={action}
                testID={testID}
                role="menuitem"
                focusable
                label={label}
                className="flex-row items-center gap-3 px-5"
                style={{ height: ITEM_HEIGHT }}
                onPress={() => onSelect(action)}
              >
                <Icon name={icon} color={color} />
                <AppText size={15} weight="medium" color={color}>
                  {label}
                </AppText>
              </TouchButton>
            );
          })}
        </View>
      </FontScaleLimit>
    </Overlay>
  );
}
