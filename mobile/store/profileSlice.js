import { instantSchema, timeSchema, toInstant } from '@doughkeep/core/dates';
import { amountSchema, currencySchema, DEFAULT_CURRENCY, isSupportedCurrency } from '@doughkeep/core/money';
import { z } from 'zod';

const profileSchema = z.object({
  id: z.string(),
  currency: currencySchema,
  guess_amount: amountSchema.nullable(),
  usual_daily_spend: amountSchema.nullable(),
  ai_allowed: z.boolean(),
  reminder_time: timeSchema.nullable(),
  signed_in_user_id: z.string().nullable(),
  has_finished_onboarding: z.boolean(),
  created_at: instantSchema,
});

export const profileSlice = {
  schemas: { profile: profileSchema },

  createInitialState({ clock, device, ids }) {
    const deviceCurrency = device.getCurrency();
    return {
      profile: {
        id: ids.createId(),
        currency: isSupportedCurrency(deviceCurrency) ? deviceCurrency : DEFAULT_CURRENCY,
        guess_amount: null,
        usual_daily_spend: null,
        ai_allowed: false,
        reminder_time: null,
        signed_in_user_id: null,
        has_finished_onboarding: false,
        created_at: toInstant(clock.getNow()),
      },
    };
  },

  createActions: ({ set }) => ({
    updateProfile(changes) {
      set(({ profile }) => ({ profile: { ...profile, ...changes } }));
    },
  }),

  convertAmounts: ({ profile }, convert) => ({
    profile: {
      ...profile,
      guess_amount: convert(profile.guess_amount),
      usual_daily_spend: convert(profile.usual_daily_spend),
    },
  }),
};
