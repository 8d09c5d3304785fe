import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, type TextStyle, View } from 'react-native';

import { colors, fonts } from '@/constants/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';

/** The container draws the focus border, so the input has no outline of its own. */
export const INPUT_STYLE: TextStyle = {
  flex: 1,
  minWidth: 0,
  fontFamily: fonts.regular,
  fontSize: 16,
  color: colors.ink.DEFAULT,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

export const EMAIL_INPUT_PROPS: TextInputProps = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  /** Defaults to the enclosing `FormProvider`. */
  control?: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  isPassword?: boolean;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isPassword = false,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isTouched },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const idleClassName = isFocused ? 'border-brand bg-white' : 'border-field bg-field';

  return (
    <View className="gap-1.5">
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      <View
        className={`flex-row items-center rounded-xl border-[1.5px] ${error ? 'border-danger bg-white' : idleClassName}`}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          placeholderTextColor={colors.ink.muted}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
          className={`px-4 py-3 ${inputProps.multiline ? 'min-h-24' : 'min-h-[49px]'}`}
          style={INPUT_STYLE}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {!isPassword && !inputProps.multiline && isTouched && !error && value !== '' && (
          <View aria-hidden className="pr-3">
            <Check size={18} color={colors.success.DEFAULT} />
          </View>
        )}
      </View>
      <FieldError message={error?.message} />
      {!error && !!hint && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
