import { colors } from '@/constants/theme';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

interface DevButtonProps {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

export function DevGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

export function DevButton({ label, isSelected, onPress }: DevButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={[styles.button, isSelected && styles.selectedButton]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

export function DevText({ children }: { children: string }): ReactNode {
  return (
    <Text selectable style={[styles.text, styles.paragraph]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6, padding: 10, borderRadius: 8, backgroundColor: colors.ink.DEFAULT },
  title: { color: colors.border, fontSize: 12, fontWeight: 'bold' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { maxWidth: '100%', padding: 8, borderRadius: 6, backgroundColor: colors.ink.secondary },
  selectedButton: { backgroundColor: colors.brand.DEFAULT },
  text: { color: colors.white, fontSize: 13 },
  paragraph: { width: '100%' },
});
