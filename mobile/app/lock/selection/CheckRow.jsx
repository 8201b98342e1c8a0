import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { RowText } from '@/components/RowText';
import { showToast } from '@/components/ToastHost';
import { Touchable } from '@/components/Touchable';
import { getTint } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

export const REMOVAL_REFUSED_MESSAGE = 'Nothing comes off the list until the lock ends.';

function RowIcon({ title, iconUri }) {
  const { colors } = useTheme();
  if (iconUri) return <Image aria-hidden source={{ uri: iconUri }} style={styles.icon} />;

  const [initial] = title.toUpperCase();
  return (
    <View aria-hidden style={[styles.icon, { backgroundColor: colors[getTint(title.length)] }]}>
      <AppText variant="heading" allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
}

/** An app or a website in the selection. A running lock makes it `isRequired`, so that it stays checked. */
export function CheckRow({ title, subtitle, iconUri, isChecked, isRequired, onPress }) {
  const checkIcon = isChecked ? 'checkbox' : 'square-outline';
  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      aria-checked={isChecked}
      onPress={isRequired ? () => showToast(REMOVAL_REFUSED_MESSAGE) : onPress}
    >
      <Row style={styles.row}>
        <RowIcon title={title} iconUri={iconUri} />
        <RowText title={title} subtitle={subtitle} />
        <Icon
          name={isRequired ? 'lock-closed' : checkIcon}
          size={24}
          color={isChecked && !isRequired ? 'primary' : 'textMuted'}
        />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48 },
  icon: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
});
