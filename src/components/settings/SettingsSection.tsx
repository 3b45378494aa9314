import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { colors } from '../../theme/tokens';
import { AppText, Caption } from '../common/AppText';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-4">
        <Caption role="heading">{title}</Caption>
        <View className="h-px flex-1 bg-cardBorder" />
      </View>
      <View className="rounded-card border border-cardBorder bg-card px-5">{children}</View>
    </View>
  );
}

interface SettingsRowProps {
  title: string;
  description: string;
  hasDivider?: boolean;
  /** The row's control. */
  children: ReactNode;
}

export function SettingsRow({ title, description, hasDivider = false, children }: SettingsRowProps) {
  const { isShort } = useLayout();
  return (
    <View
      className={`flex-row flex-wrap items-center gap-3 border-cardBorder ${isShort ? 'py-2' : 'py-4'} ${hasDivider ? 'border-t' : ''}`}
    >
      <View accessible className="min-w-[170px] flex-1 gap-1">
        <AppText size={17} weight="semibold">
          {title}
        </AppText>
        <AppText size={14} color={colors.secondary}>
          {description}
        </AppText>
      </View>
      {children}
    </View>
  );
}
