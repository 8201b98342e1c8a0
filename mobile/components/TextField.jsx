import { useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, StyleSheet, TextInput } from 'react-native';
import { FONTS, RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { useSetFocusedField } from './FormScrollView';
import { Row } from './Layout';

const MAX_FONT_SCALE = 1.5;

/** A labelled input for the field `name` of a react-hook-form `control`, with its error underneath. */
export function TextField({
  control,
  name,
  label,
  prefix,
  isLarge,
  background = 'surface',
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const {
    field: { ref: fieldRef, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const setFocusedField = useSetFocusedField();
  const boxRef = useRef(null);
  const inputRef = useRef(null);
  useImperativeHandle(fieldRef, () => inputRef.current);

  const focusColor = isFocused ? colors.primary : colors[background];
  const valueStyle = isLarge ? styles.largeValue : styles.value;

  function handleFocus() {
    setIsFocused(true);
    setFocusedField(boxRef.current);
  }

  function handleBlur() {
    setIsFocused(false);
    setFocusedField(null);
    onBlur();
  }

  return (
    <Pressable
      ref={boxRef}
      accessible={false}
      tabIndex={-1}
      style={[
        styles.box,
        { backgroundColor: colors[background], borderColor: error ? colors.danger : focusColor },
        style,
      ]}
      onPress={() => inputRef.current.focus()}
    >
      <AppText variant="caption" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <Row gap={2}>
        {prefix && (
          <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[valueStyle, styles.prefix]}>
            {prefix}
          </AppText>
        )}
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={value}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          style={[styles.input, valueStyle, { color: colors.text }]}
          onChangeText={onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...inputProps}
        />
      </Row>
      {error && (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger" style={styles.error}>
          {error.message}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 14, paddingTop: 9, paddingBottom: 5, borderRadius: RADII.field, borderWidth: 2 },
  input: { flex: 1, minWidth: 0, minHeight: 32, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  value: { fontFamily: FONTS.semibold, fontSize: 17, includeFontPadding: false },
  largeValue: { fontFamily: FONTS.heading, fontSize: 28, includeFontPadding: false },
  prefix: { flexShrink: 0, lineHeight: undefined },
  error: { paddingBottom: 4 },
});
