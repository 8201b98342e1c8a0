import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen, such as when the system asks for the privacy page. */
export const navigationRef = createNavigationContainerRef();
