import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { colors } from '@/constants/theme';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface ToggleRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function CheckboxRow({ value, onChange, ...row }: ToggleRowProps): ReactNode {
  const checkbox = (
    <View
      className={`h-6 w-6 items-center justify-center rounded-md border-2 ${value ? 'border-brand bg-brand' : 'border-ink-muted'}`}
    >
      {value && <Check size={16} strokeWidth={3} color={colors.white} />}
    </View>
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      haptic="selection"
      onPress={() => onChange(!value)}
    >
      <ListRow {...row} trailing={checkbox} />
    </Touchable>
  );
}

export function SwitchRow({ value, onChange, ...row }: ToggleRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.brand.DEFAULT, false: colors.icon }}
          thumbColor={colors.white}
        />
      }
    />
  );
}
