import { StyleSheet, Switch } from 'react-native';
import { SIZES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { Row } from './Layout';
import { RowText } from './RowText';

/** A labelled system switch, after an optional `leading` element. */
export function SwitchRow({ leading, title, subtitle, value, isDisabled, onChange }) {
  const { colors } = useTheme();
  return (
    <Row style={styles.row}>
      {leading}
      <RowText title={title} subtitle={subtitle} />
      <Switch
        aria-label={title}
        value={value}
        disabled={isDisabled}
        trackColor={{ false: colors.textMuted, true: colors.success }}
        thumbColor={colors.white}
        activeThumbColor={colors.white}
        onValueChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget },
});
