import { MAX_LOCK_HOURS, MIN_LOCK_HOURS } from '@doughkeep/core/locks';
import { formatCount } from '@doughkeep/core/text';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useOpenLockSetup } from '@/app/lock/useOpenLockSetup';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { RowText } from '@/components/RowText';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import { useAppStore } from '@/context/StoreContext';
import { useGymMode } from '@/hooks/useGymMode';
import { useBlockerStatus } from '@/hooks/useLock';
import { HEALTH_STORE_NAME } from './healthStoreName';
import { LastWorkoutNotice, WorkoutAccessNotice } from './WorkoutNotices';

/** `switchOn` first leads through the blocking permission and the app choice, and resumes on return. */
function useSwitchOn() {
  const enableGymMode = useAppStore((state) => state.enableGymMode);
  const isBlockerReady = useBlockerStatus() === 'ready';
  const openLockSetup = useOpenLockSetup();
  const [wasRefused, setWasRefused] = useState(false);
  const shouldResumeRef = useRef(false);

  const requestGymMode = useCallback(async () => setWasRefused(!(await enableGymMode())), [enableGymMode]);

  useFocusEffect(
    useCallback(() => {
      if (shouldResumeRef.current && isBlockerReady) requestGymMode();
      shouldResumeRef.current = false;
    }, [isBlockerReady, requestGymMode]),
  );

  function switchOn() {
    shouldResumeRef.current = !isBlockerReady;
    if (isBlockerReady) requestGymMode();
    else openLockSetup();
  }

  return { switchOn, wasRefused };
}

export function GymControls() {
  const { gymMode, workoutAccess, isOn, isGymLocked, hasLostAccess } = useGymMode();
  const disableGymMode = useAppStore((state) => state.disableGymMode);
  const setLockHours = useAppStore((state) => state.setLockHours);
  const { switchOn, wasRefused } = useSwitchOn();

  const isUnavailable = workoutAccess === 'unavailable' || workoutAccess === 'update_required';
  // Android reports "denied" before any request, so a denial shows only after a refusal or a loss.
  const hasAccessProblem = isUnavailable || hasLostAccess || (wasRefused && workoutAccess !== 'granted');
  const isWorking = isOn && !hasLostAccess;

  return (
    <>
      {hasAccessProblem && <WorkoutAccessNotice workoutAccess={workoutAccess} />}
      <Card>
        <SwitchRow
          title="Lock after workouts"
          subtitle={isGymLocked ? 'Switching off won’t end this lock' : `Uses ${HEALTH_STORE_NAME}`}
          value={isWorking}
          isDisabled={isUnavailable}
          onChange={(shouldEnable) => (shouldEnable ? switchOn() : disableGymMode())}
        />
      </Card>
      <Card>
        <Row>
          <RowText
            title="Lock length"
            subtitle={
              isGymLocked ? 'A change applies from your next workout' : 'Counted from the end of the workout'
            }
          />
        </Row>
        <Stepper
          label="lock length"
          value={gymMode.lock_hours}
          valueText={formatCount(gymMode.lock_hours, 'hour')}
          min={MIN_LOCK_HOURS}
          max={MAX_LOCK_HOURS}
          onChange={setLockHours}
        />
      </Card>
      {isWorking && !isGymLocked && <LastWorkoutNotice />}
    </>
  );
}
