const SCREEN_TIME_TEXT = {
  title: 'Let Doughkeep guard the door',
  message: 'Blocking uses Screen Time, so it keeps working with Doughkeep closed.',
  facts: [
    {
      icon: 'apps-outline',
      tint: 'tintBlue',
      title: 'You choose what’s blocked',
      subtitle: 'Only the apps and websites you pick next.',
    },
    {
      icon: 'eye-off-outline',
      tint: 'tintPurple',
      title: 'We can’t see your activity',
      subtitle: 'Apple doesn’t tell us which apps you pick or how you use them.',
    },
    {
      icon: 'compass-outline',
      tint: 'tintOrange',
      title: 'One side effect',
      subtitle: 'Safari turns off private browsing while websites are blocked.',
    },
  ],
  agreeLabel: 'Continue',
  deniedMessage: 'Doughkeep can’t block anything without Screen Time access.',
  settingsSteps: [
    { title: 'Open Settings', subtitle: 'Go to Screen Time.' },
    { title: 'Switch on Doughkeep', subtitle: 'It’s with the apps that have Screen Time access.' },
    { title: 'Come back here', subtitle: 'Not on that list? Tap Try again below.' },
  ],
};

// Google Play requires this disclosure, and an explicit agreement to it, before Accessibility settings open.
const ACCESSIBILITY_TEXT = {
  title: 'Blocking needs your OK to use Accessibility',
  message:
    'Doughkeep uses Android’s Accessibility service to block the apps and websites you choose, even while Doughkeep is closed.',
  facts: [
    {
      icon: 'eye-outline',
      tint: 'tintBlue',
      title: 'What it sees',
      subtitle: 'Which app is open, and the web address in your browser.',
    },
    {
      icon: 'hand-left-outline',
      tint: 'tintOrange',
      title: 'What it does',
      subtitle: 'Takes you out of a blocked app or website, and nothing else.',
    },
    {
      icon: 'lock-closed-outline',
      tint: 'tintGreen',
      title: 'Nothing is stored or sent',
      subtitle: 'What it sees never leaves this phone.',
    },
  ],
  agreeLabel: 'I agree',
  declineLabel: 'No thanks',
  deniedMessage: 'Doughkeep can’t block anything until its accessibility service is on.',
  settingsSteps: [
    { title: 'Open Accessibility settings', subtitle: 'The button below takes you there.' },
    { title: 'Find Doughkeep', subtitle: 'Look under Downloaded apps or Installed apps.' },
    { title: 'Switch it on and come back', subtitle: 'We’ll pick up where you left off.' },
  ],
};

/** The permission screen's text for each `selectionStyle` of the app blocker. */
export const PERMISSION_TEXT = { systemPicker: SCREEN_TIME_TEXT, appList: ACCESSIBILITY_TEXT };
