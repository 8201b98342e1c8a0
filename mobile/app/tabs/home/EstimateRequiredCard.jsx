import abacus from '@iconify-icons/fluent-emoji-flat/abacus';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/RowCard';

/** Replaces the check-in while the usual daily spend is unknown. */
export function EstimateRequiredCard() {
  const navigation = useNavigation();
  return (
    <RowCard
      illustration={abacus}
      title="What’s a clean day worth?"
      subtitle="Answer three quick questions, and your daily check-ins can begin."
    >
      <Button label="Quick estimate" onPress={() => navigation.navigate('Estimate')} />
    </RowCard>
  );
}
