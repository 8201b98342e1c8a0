import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { RowText } from '@/components/RowText';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

/** Instructions. `steps` is `[{title, subtitle}]`. */
export function NumberedSteps({ steps }) {
  const { colors } = useTheme();
  return (
    <Column gap={14} style={styles.list}>
      {steps.map(({ title, subtitle }, stepIndex) => (
        <Row key={title} accessible align="flex-start">
          <View style={[styles.number, { backgroundColor: colors.brand }]}>
            <AppText variant="strong" color="onBrand" allowFontScaling={false}>
              {stepIndex + 1}
            </AppText>
          </View>
          <RowText title={title} subtitle={subtitle} />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: 6 },
  number: {
    width: 32,
    height: 32,
    marginTop: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
