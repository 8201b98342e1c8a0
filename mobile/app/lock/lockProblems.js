/** The text for each blocker status that keeps a lock from working. */
export const LOCK_PROBLEMS = {
  needs_permission: {
    title: 'Blocking is switched off',
    message: 'Without your permission on this phone, delivery apps open as usual.',
    actionLabel: 'Turn blocking on',
  },
  needs_selection: {
    title: 'Choose your apps again',
    message: 'This phone doesn’t know which delivery apps to block yet.',
    actionLabel: 'Choose apps',
  },
};
