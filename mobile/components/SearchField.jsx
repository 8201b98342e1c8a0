import { StyleSheet, TextInput } from 'react-native';
import { FONTS, RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

export function SearchField({ label, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Row gap={8} style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
        onChangeText={onChange}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label="Clear search" color="textMuted" onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: 16, paddingRight: 4, borderRadius: RADII.pill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
