import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '@/constants/theme';
import { AppText, Heading } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

/** The header of a pushed screen: a back button, a centered title and one optional IconButton. */
export function ScreenHeader({
  title,
  onBack,
  backIcon = 'chevron-back',
  backLabel = 'Back',
  buttonBackground,
  action,
}) {
  return (
    <Row style={styles.header}>
      <IconButton icon={backIcon} label={backLabel} background={buttonBackground} onPress={() => onBack()} />
      <Column flex={1}>
        {title && (
          <Heading align="center" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Heading>
        )}
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

/** The header of a tab: a large title under an optional caption. The children are IconButtons. */
export function TabHeader({ title, caption, children }) {
  return (
    <Row gap={8} style={styles.header}>
      <Column flex={1} gap={0}>
        {caption && (
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
            {caption}
          </AppText>
        )}
        <Heading variant="title" numberOfLines={2}>
          {title}
        </Heading>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: SPACING.page, paddingVertical: 8 },
  action: { minWidth: SIZES.touchTarget },
});
