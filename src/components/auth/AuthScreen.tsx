import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import appIcon from '@/assets/icon.png';
import { QueuedCommandNotices } from '@/components/trips/QueuedCommandNotices';
import { AppText } from '@/components/ui/AppText';
import { KEYBOARD_OFFSET } from '@/components/ui/Screen';

interface AuthScreenProps {
  title: string;
  subtitle: string;
  children?: ReactNode;
}

export function AuthScreen({ title, subtitle, children }: AuthScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-white" style={{ paddingTop: insets.top }}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          paddingBottom: insets.bottom,
        }}
      >
        <View className="gap-3 px-6 py-4">
          <Image
            source={appIcon}
            accessibilityLabel="BackBy"
            style={{ width: 72, height: 72, borderRadius: 18, alignSelf: 'center' }}
          />
          <View className="gap-1 py-2">
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="secondary">{subtitle}</AppText>
          </View>
          <QueuedCommandNotices />
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
