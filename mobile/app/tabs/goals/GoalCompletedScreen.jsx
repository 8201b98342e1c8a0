import { MAX_BLUR_RADIUS } from '@doughkeep/core/goals';
import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { AppText, Heading } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Confetti } from '@/components/Confetti';
import { IllustrationDisc } from '@/components/Illustration';
import { Column } from '@/components/Layout';
import { BrandScreen } from '@/components/Screen';
import { useGoals } from '@/hooks/useGoals';
import { useMoney } from '@/hooks/useMoney';
import { useSuccessHaptic } from '@/hooks/useSuccessHaptic';
import { GoalPicture } from './GoalPicture';

const FOCUS_DELAY_MS = 500;
const FOCUS_DURATION_MS = 1400;
const PICTURE_WINDOW_HEIGHT_RATIO = 0.34;

// Changing blurRadius blurs the bitmap again, which is too slow per frame, so a blurred copy fades out.
function FocusingPicture({ goal }) {
  const { height } = useWindowDimensions();
  const blurOpacity = useSharedValue(1);
  const blurStyle = useAnimatedStyle(() => ({ opacity: blurOpacity.get() }));
  const pictureStyle = [styles.picture, { height: height * PICTURE_WINDOW_HEIGHT_RATIO }];

  useEffect(() => {
    blurOpacity.set(withDelay(FOCUS_DELAY_MS, withTiming(0, { duration: FOCUS_DURATION_MS })));
  }, [blurOpacity]);

  return (
    <View>
      <GoalPicture goal={goal} style={pictureStyle} />
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, blurStyle]}>
        <GoalPicture goal={goal} blurRadius={MAX_BLUR_RADIUS} style={pictureStyle} />
      </Animated.View>
    </View>
  );
}

export function GoalCompletedScreen({ navigation, route }) {
  const { formatAmount } = useMoney();
  const { completedGoals, unfinishedGoals } = useGoals();
  useSuccessHaptic();

  const goal = completedGoals.find(({ id }) => id === route.params.goalId);
  if (!goal) return null;

  const hasNextGoal = unfinishedGoals.length > 0;
  const footer = (
    <>
      {!hasNextGoal && (
        <Button
          label="Pick the next goal"
          onPress={() => navigation.popTo('Tabs', { screen: 'Goals', params: { isAdding: true } })}
        />
      )}
      <Button label="Done" variant={hasNextGoal ? 'primary' : 'text'} onPress={() => navigation.popToTop()} />
    </>
  );

  return (
    <>
      <BrandScreen footer={footer}>
        <Column flex={1} gap={24} justify="center">
          <View style={styles.frame}>
            <Card background="background" style={styles.card}>
              <FocusingPicture goal={goal} />
              <AppText variant="heading" align="center">
                {goal.name}
              </AppText>
            </Card>
            <IllustrationDisc source={partyPopper} size={64} style={styles.sticker} />
          </View>
          <Column gap={4}>
            <Heading variant="display" align="center">
              It’s yours.
            </Heading>
            <AppText align="center">You kept {formatAmount(goal.saved)}, day by day.</AppText>
          </Column>
        </Column>
      </BrandScreen>
      <Confetti />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: 12, marginTop: 24, transform: [{ rotate: '-2deg' }] },
  card: { padding: 10, paddingBottom: 14 },
  picture: { borderRadius: 12 },
  sticker: { position: 'absolute', top: -18, right: -14 },
});
