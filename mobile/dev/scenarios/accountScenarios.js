/** States that are hard to reach by hand. A signed-in state needs a real session, so none is seeded. */
import { seedStreak } from './habitScenarios';

async function seedExpiredSession(context) {
  await seedStreak(context);
  context.store.setState({
    account: { user_id: 'user-1', sign_in_id: 'sign-in-1', email: 'maya@example.com', display_name: 'Maya' },
    needsSignInPrompt: true,
  });
}

export const ACCOUNT_SCENARIOS = {
  'expired-session': seedExpiredSession,
  'unconfirmed-deletion': ({ store }) => store.setState({ accountDeletion: 'unconfirmed' }),
};
