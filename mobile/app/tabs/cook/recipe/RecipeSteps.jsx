import { getSafetyNotes } from '@doughkeep/core/recipes';
import bentoBox from '@iconify-icons/fluent-emoji-flat/bento-box';
import thermometer from '@iconify-icons/fluent-emoji-flat/thermometer';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';

function RecipeStep({ stepNumber, text }) {
  return (
    <Row accessible align="flex-start" style={styles.step}>
      <Card background="brand" style={styles.number}>
        <AppText variant="strong" allowFontScaling={false}>
          {stepNumber}
        </AppText>
      </Card>
      <AppText style={styles.text}>{text}</AppText>
    </Row>
  );
}

export function RecipeSteps({ recipe }) {
  const safetyNotes = getSafetyNotes(recipe);

  return (
    <>
      {recipe.steps.map((text, stepIndex) => (
        <RecipeStep key={text} stepNumber={stepIndex + 1} text={text} />
      ))}
      {recipe.leftoverTip && (
        <RowCard
          background="tintGreen"
          illustration={bentoBox}
          title="For tomorrow"
          subtitle={recipe.leftoverTip}
        />
      )}
      {safetyNotes.length > 0 && (
        <RowCard background="tintBlue" illustration={thermometer} title="Keep it safe">
          {safetyNotes.map((note) => (
            <AppText key={note} variant="caption">
              {note}
            </AppText>
          ))}
        </RowCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: 4 },
  number: { width: 30, height: 30, padding: 0, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, marginTop: 3 },
});
