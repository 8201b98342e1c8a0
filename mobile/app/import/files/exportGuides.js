export const DOORDASH_WARNING =
  'DoorDash’s file leaves out fees, tax and tips, so you really paid more. Add screenshots too and we’ll fill in the full amounts.';

const PICK_STEP = { title: 'Choose the file here', subtitle: 'The ZIP works as it is. No need to open it.' };

/** How to obtain each kind of history file. */
export const EXPORT_GUIDES = [
  {
    label: 'Uber Eats',
    url: 'https://myprivacy.uber.com/privacy/exploreyourdata/download',
    steps: [
      { title: 'Ask Uber for your data', subtitle: 'Sign in to its Privacy Center and request a download.' },
      { title: 'Wait for the email', subtitle: 'It can take a few days. Save the file to this phone.' },
      PICK_STEP,
    ],
  },
  {
    label: 'DoorDash',
    url: 'https://www.doordash.com/consumer/privacy/manage_account',
    steps: [
      { title: 'Ask DoorDash for your data', subtitle: 'In Manage Account, tap Request Archive.' },
      { title: 'Wait until it’s ready', subtitle: 'Then save the archive to this phone.' },
      PICK_STEP,
    ],
    warning: DOORDASH_WARNING,
  },
  {
    label: 'Doughkeep',
    steps: [
      { title: 'Export from your other phone', subtitle: 'You’ll find it in Doughkeep’s Settings.' },
      { title: 'Send the file to this one', subtitle: 'Email, a cloud drive, whatever’s handy.' },
      { title: 'Choose the file here', subtitle: 'Orders you already have aren’t added twice.' },
    ],
  },
];
