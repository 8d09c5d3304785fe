import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  return (
    <Overlay className="items-center justify-center px-6 py-16" onClose={onClose}>
      <View className="w-full max-w-[380px] shrink gap-2 rounded-sheet bg-white p-6">
        <ScrollView className="grow-0">
          <AppText role="heading" variant="header" className="text-center">
            {title}
          </AppText>
          <AppText color="secondary" className="pb-3 pt-2 text-center">
            {body}
          </AppText>
        </ScrollView>
        <Button
          variant={isDestructive ? 'danger' : 'filled'}
          label={confirmLabel}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
        <Button variant="outlined" label={cancelLabel} onPress={onClose} />
      </View>
    </Overlay>
  );
}
