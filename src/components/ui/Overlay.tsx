import type { ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';

interface OverlayProps {
  children: ReactNode;
  className?: string;
  onClose(): void;
}

/** A modal layer that is open while mounted. The backdrop and Android's back button close it. */
export function Overlay({ children, className = '', onClose }: OverlayProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View className={`flex-1 ${className}`} onAccessibilityEscape={onClose}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          className="absolute inset-0 bg-black/40"
        />
        {children}
      </View>
    </Modal>
  );
}
