import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTROL_FONT_SCALE, shadows } from '@/constants/theme';
import { goBack } from '@/utils/navigation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';

/** Keeps a focused field's error text above the keyboard. */
export const KEYBOARD_OFFSET = 64;

interface ScreenProps {
  title: string;
  children: ReactNode;
  /** A tab has no back button, and the tab bar clears the home indicator for it. */
  isTab?: boolean;
  /** False for content that scrolls itself, such as a virtualised list. */
  isScrollable?: boolean;
  headerAction?: ReactNode;
  /** Stays pinned below the content. */
  footer?: ReactNode;
  onBack?(): void;
}

export function Screen({
  title,
  children,
  isTab = false,
  isScrollable = true,
  headerAction,
  footer,
  onBack = goBack,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <View className={`min-h-[52px] flex-row items-center gap-1 pr-3 ${isTab ? 'pl-5' : 'pl-2'}`}>
        {!isTab && <IconButton variant="plain" icon={ChevronLeft} label="Back" onPress={onBack} />}
        <AppText
          role="heading"
          variant="header"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="flex-1"
        >
          {title}
        </AppText>
        {headerAction}
      </View>
      <OfflineBanner />
      {isScrollable ? (
        <KeyboardAwareScrollView
          style={{ flex: 1 }}
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
        >
          <View
            className="gap-3 px-5 pt-2"
            style={{ paddingBottom: 24 + (footer ? 0 : bottomInset) }}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {!!footer && <ActionBar bottomInset={bottomInset}>{footer}</ActionBar>}
    </View>
  );
}

export function ActionBar({
  children,
  bottomInset,
}: {
  children: ReactNode;
  bottomInset: number;
}): ReactNode {
  return (
    <View
      className="gap-2 bg-white px-5 pt-3"
      style={[shadows.bottomBar, { paddingBottom: 12 + bottomInset }]}
    >
      {children}
    </View>
  );
}
