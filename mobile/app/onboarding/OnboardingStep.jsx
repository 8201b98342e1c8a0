import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Heading } from '@/components/AppText';
import { IllustrationScene } from '@/components/IllustrationScene';
import { Column } from '@/components/Layout';
import { BrandScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

/** The yellow page that each onboarding question uses. `scene` holds IllustrationScene's props. */
export function OnboardingStep({ scene, title, message, footer, children }) {
  const navigation = useNavigation();
  return (
    <BrandScreen
      header={<ScreenHeader buttonBackground="track" onBack={navigation.goBack} />}
      footer={footer}
    >
      <Column gap={20} justify="center" style={styles.content}>
        <IllustrationScene {...scene} />
        <Column gap={8}>
          <Heading variant="display" align="center">
            {title}
          </Heading>
          <AppText align="center">{message}</AppText>
        </Column>
        <Column>{children}</Column>
      </Column>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 12 },
});
