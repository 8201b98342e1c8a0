import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Heading } from '@/components/AppText';
import { IllustrationDisc } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { BrandScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';

const DISC_WINDOW_HEIGHT_RATIO = 0.13;

/**
 * The page of a sign-in step, counted from 1. The children stay at the top, above the keyboard, and `help`
 * at the bottom. Once the user is signed in, it returns to the screen that opened the first step.
 */
export function SignInPage({ stepNumber, illustration, title, message, help, footer, children }) {
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const { isSignedIn } = useAccount();

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) navigation.pop(stepNumber);
    }, [isSignedIn, navigation, stepNumber]),
  );

  return (
    <BrandScreen
      header={<ScreenHeader buttonBackground="track" onBack={navigation.goBack} />}
      footer={footer}
    >
      <Row justify="space-between">
        <Heading variant="display">{title}</Heading>
        <IllustrationDisc source={illustration} size={Math.round(height * DISC_WINDOW_HEIGHT_RATIO)} />
      </Row>
      <AppText>{message}</AppText>
      {children}
      <Column gap={8} style={styles.help}>
        {help}
      </Column>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  help: { marginTop: 'auto', marginBottom: -SPACING.page },
});
