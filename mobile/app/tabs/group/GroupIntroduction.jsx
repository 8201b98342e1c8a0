import fox from '@iconify-icons/fluent-emoji-flat/fox';
import owl from '@iconify-icons/fluent-emoji-flat/owl';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { FactList } from '@/components/FactList';
import { StateMessage } from '@/components/StateMessage';

const FACTS = [
  {
    icon: 'key-outline',
    tint: 'tintOrange',
    title: 'One code gets everyone in',
    subtitle: 'Roommates, family, the group chat.',
  },
  {
    icon: 'podium-outline',
    tint: 'tintGreen',
    title: 'Every clean day counts',
    subtitle: 'The ranking follows your money kept.',
  },
  {
    icon: 'eye-off-outline',
    tint: 'tintPurple',
    title: 'Your orders stay private',
    subtitle: 'Friends see only a name and money kept.',
  },
];

/** Explains groups to a user who has none. The children are the next actions. */
export function GroupIntroduction({ title, message, children }) {
  return (
    <>
      <Card background="accent" style={styles.hero}>
        <StateMessage
          source={trophy}
          leftSource={fox}
          rightSource={owl}
          background="background"
          title={title}
          message={message}
        />
        {children}
      </Card>
      <Card>
        <FactList facts={FACTS} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: 8 },
});
