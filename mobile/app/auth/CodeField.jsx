import { EMAIL_CODE_LENGTH } from '@doughkeep/core/accounts';
import { StyleSheet } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { FONTS, RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

/** The boxes for the emailed code. The system offers the code above the keyboard, and a long press pastes. */
export function CodeField({ inputRef, hasError, onChange, onFilled }) {
  const { colors } = useTheme();

  // OtpInput ignores text that holds anything but digits, such as a pasted " 123 456".
  function handleChangeText(text) {
    inputRef.current.setValue(text.normalize('NFKC').replace(/\D/g, ''));
  }

  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={EMAIL_CODE_LENGTH}
      focusColor={hasError ? colors.danger : colors.primary}
      hideStick
      textInputProps={{
        'aria-label': 'Sign-in code',
        autoComplete: 'one-time-code',
        maxLength: undefined,
        onChangeText: handleChangeText,
      }}
      textProps={{ allowFontScaling: false }}
      theme={{
        containerStyle: styles.row,
        pinCodeContainerStyle: [
          styles.box,
          { backgroundColor: colors.background, borderColor: hasError ? colors.danger : colors.background },
        ],
        pinCodeTextStyle: [styles.digit, { color: colors.text }],
      }}
      onTextChange={onChange}
      onFilled={onFilled}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 7 },
  box: { flex: 1, height: 64, borderWidth: 2, borderRadius: RADII.field },
  digit: { fontFamily: FONTS.heading, fontSize: 28, includeFontPadding: false },
});
