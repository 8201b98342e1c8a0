import { PRIVACY_POLICY, TERMS_OF_USE } from '@doughkeep/core/legal';
import scroll from '@iconify-icons/fluent-emoji-flat/scroll';
import shield from '@iconify-icons/fluent-emoji-flat/shield';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Heading } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IllustrationDisc } from '@/components/Illustration';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

function LegalDocument({ title, summary, sections, illustration }) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      <Card background="accent">
        <IllustrationDisc source={illustration} size={56} />
        <AppText variant="heading">{summary}</AppText>
      </Card>
      {sections.map(({ heading, paragraphs }) => (
        <Column key={heading} gap={8} style={styles.section}>
          <Heading>{heading}</Heading>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="textMuted">
              {paragraph}
            </AppText>
          ))}
        </Column>
      ))}
    </Screen>
  );
}

export function PrivacyScreen() {
  return <LegalDocument {...PRIVACY_POLICY} illustration={shield} />;
}

export function TermsScreen() {
  return <LegalDocument {...TERMS_OF_USE} illustration={scroll} />;
}

const styles = StyleSheet.create({
  section: { marginTop: 10 },
});
