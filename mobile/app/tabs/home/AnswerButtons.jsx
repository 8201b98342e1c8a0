import { Button } from '@/components/Button';
import { EqualRow } from '@/components/Layout';
import { useAppStore } from '@/context/StoreContext';
import { useCheckIn } from '@/hooks/useCheckIns';

const ANSWERS = [
  { label: 'Yes', ordered: true },
  { label: 'No', ordered: false },
];

/** Yes and No for `date`. Once it is answered, both are disabled and the answer is marked. */
export function AnswerButtons({ date, isCompact, ...rowProps }) {
  const checkIn = useCheckIn(date);
  const isToday = useAppStore((state) => state.today === date);
  const answerCheckIn = useAppStore((state) => state.answerCheckIn);
  const highlightedAnswer = checkIn?.ordered ?? false;

  return (
    <EqualRow {...rowProps}>
      {ANSWERS.map(({ label, ordered }) => (
        <Button
          key={label}
          label={label}
          aria-label={isToday ? label : `${label}, for yesterday`}
          icon={!isCompact && checkIn?.ordered === ordered ? 'checkmark' : undefined}
          variant={ordered === highlightedAnswer ? 'primary' : 'outline'}
          isCompact={isCompact}
          isDisabled={checkIn !== null}
          onPress={() => answerCheckIn({ date, ordered })}
        />
      ))}
    </EqualRow>
  );
}
