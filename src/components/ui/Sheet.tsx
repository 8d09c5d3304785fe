import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  children: ReactNode;
  footer?: ReactNode;
  /** Closing then asks first. */
  hasUnsavedChanges?: boolean;
  onClose(): void;
}

export function Sheet({
  title,
  children,
  footer,
  hasUnsavedChanges = false,
  onClose,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = hasUnsavedChanges ? () => setIsConfirmingClose(true) : onClose;

  return (
    <Overlay onClose={requestClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, justifyContent: 'flex-end' }}
        pointerEvents="box-none"
      >
        <View
          className="shrink rounded-t-sheet bg-white"
          style={{ marginTop: insets.top + 24, paddingBottom: insets.bottom + 12 }}
        >
          <View className="flex-row items-center py-2 pl-5 pr-2">
            <AppText role="heading" variant="header" className="flex-1">
              {title}
            </AppText>
            <IconButton variant="plain" icon={X} label="Close" onPress={requestClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-4 px-5 pb-4">{children}</View>
          </ScrollView>
          {isConfirmingClose ? (
            <View className="flex-row gap-2 px-5">
              <Button
                className="flex-1"
                variant="dangerText"
                label="Discard changes"
                onPress={onClose}
              />
              <Button
                className="flex-1"
                label="Keep editing"
                onPress={() => setIsConfirmingClose(false)}
              />
            </View>
          ) : (
            <View className="gap-2 px-5">{footer}</View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
