import { EMAIL_CODE_LIFETIME_MINUTES, SESSION_IDLE_DAYS } from '../accounts/index.js';

export const PRIVACY_POLICY = {
  title: 'Privacy policy',
  summary:
    'Your orders stay on your phone unless you choose to back them up. There are no ads, no trackers, and your data is never sold.',
  sections: [
    {
      heading: 'What stays on your phone',
      paragraphs: [
        'Your orders, estimate, check-ins, goals, goal photos, blocks, budget, kitchen lists and settings are saved on your phone. You don’t need an account for any of them. Order files that you import are read on your phone, too.',
        'Doughkeep only talks to its server when you ask it to read a picture, or after you sign in for groups or backup.',
      ],
    },
    {
      heading: 'Screenshots and fridge photos',
      paragraphs: [
        'Reading pictures with AI is off until you allow it. If you do, the pictures you pick are sent to the Doughkeep server, with your currency, language and today’s date, so that it can find the orders or ingredients in them. The server reads each picture, sends back the result and keeps neither, whether or not you’re signed in.',
        'A screenshot can show your name or address, so crop out anything you’d rather not send.',
        'If an outside AI provider helps to read pictures, the app tells you its name and asks you before sending any. That provider’s own privacy terms then apply to the pictures it receives.',
        'You can switch AI off in Settings at any time. Pictures still waiting to be read are then not sent.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'If you sign in, we keep your email address. We use it only to recognize your account and to send the codes you ask for.',
        `A code works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. A phone that hasn’t used your account for ${SESSION_IDLE_DAYS} days is signed out.`,
      ],
    },
    {
      heading: 'Groups',
      paragraphs: [
        'For groups, we keep your display name, your money kept, your currency and the groups you belong to.',
        'Other members see your display name and money kept, and nothing else. They never see your email address or your orders. Anyone who has a group’s invite code can join it, so share it only with people you’d like there.',
      ],
    },
    {
      heading: 'Backup',
      paragraphs: [
        'Signing in doesn’t upload your orders. Tapping “Back up now” does: it saves your orders, estimate, check-ins, goals, goal photos, blocks, budget, kitchen lists and settings on our server. From then on the backup refreshes itself, at most once a day, until you turn that off. When you restore a backup, you choose whether that phone does the same.',
        'We keep only your latest backup, and use it only to restore your data. It is not end-to-end encrypted.',
      ],
    },
    {
      heading: 'Blocking delivery apps',
      paragraphs: [
        'On iPhone, blocking uses Screen Time. Apple doesn’t tell Doughkeep which apps you pick or how you use them.',
        'On Android, blocking uses an accessibility service, which you switch on yourself. It checks which app is open and, in a browser, the address in the address bar, only to see whether you blocked it. It keeps no history of either, and nothing it sees leaves your phone. The app also lists your installed apps so that you can choose which to block. That list stays on your phone.',
      ],
    },
    {
      heading: 'Health data',
      paragraphs: [
        'If you turn on gym mode, Doughkeep asks to read workouts from Apple Health or Health Connect, also while the app is closed. It uses only the time a workout ended, to lock delivery apps for a few hours afterward.',
        'Doughkeep writes nothing to your health records. Your workouts stay on your phone, and are never shared or used for advertising.',
      ],
    },
    {
      heading: 'Camera, photos and reminders',
      paragraphs: [
        'Doughkeep sees only the photos you pick or take for it. Reminders and the widget are made on your phone. Your character card goes only where you share it.',
      ],
    },
    {
      heading: 'Payments',
      paragraphs: [
        'The App Store or Google Play handles your subscription. The app learns which plan you have and whether it is active. We never see your card or billing details.',
      ],
    },
    {
      heading: 'Running the service',
      paragraphs: [
        'To stop abuse, the server counts requests by internet address, sign-in attempts by email address and wrong invite codes by account. Each count resets within a day and is used for nothing else. Its logs hold no addresses, codes, pictures or orders.',
        'The companies that host the server and deliver our emails handle your data on our behalf.',
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        'We keep your account and backup until you delete them. “Delete everything” in Settings erases your Doughkeep data from your phone. If you’re signed in, it also deletes your account, your backup and your place in every group. If you’re offline, the data on your phone goes at once and the rest follows when you reconnect.',
        'Signed out, or no longer have the app? Use the “Delete account” page on the Doughkeep website. All you need is your email address.',
        'Deleting your data doesn’t cancel a subscription. You do that in the App Store or Google Play.',
      ],
    },
  ],
};
