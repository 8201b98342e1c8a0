import { ApiError } from '@/services/api/ApiError';
import { createFakeAccountApi } from './createFakeAccountApi';
import { EMAIL_CODE } from './createFakeAccountBackend';
import { createFakeServices } from './createFakeServices';
import { flushPromises, launchStore } from './launchStore';

export const EMAIL = 'sam@example.com';
export const OTHER_EMAIL = 'priya@example.com';

export async function signIn({ store }, email = EMAIL) {
  await store.getState().signIn({ email, code: EMAIL_CODE });
  await flushPromises();
}

export async function switchToOtherAccount(app) {
  await app.store.getState().signOut();
  await signIn(app, OTHER_EMAIL);
}

export async function launchSignedInStore({ email, ...launchOptions } = { scenario: 'streak' }) {
  const app = await launchStore(launchOptions);
  await signIn(app, email);
  return app;
}

/** Creates the services of another fake device that uses the backend of `app`. */
export function createSecondDevice(app) {
  const services = createFakeServices();
  const { backend } = app.services.accountApi;
  return { ...services, accountApi: createFakeAccountApi({ session: services.session, backend }) };
}

/** Returns the backend's `{member, backup}` for `email`, or undefined when there is no such account. */
export function findBackendUser({ services }, email = EMAIL) {
  return services.accountApi.backend.usersByEmail.get(email);
}

export function revokeSessions({ services }) {
  services.accountApi.backend.usersByToken.clear();
}

export function failNextRequest(request, code = 'unreachable', errorFields = {}) {
  request.mockRejectedValueOnce(new ApiError({ code, ...errorFields }));
}

/** Lets the backend handle the next call of `request`, and returns functions that settle its response. */
export function deferNextResponse(request) {
  const handleRequest = request.getMockImplementation();
  let deferredResponse;
  const delivery = new Promise((resolve, reject) => {
    deferredResponse = {
      deliverResponse: resolve,
      dropResponse: () => reject(new ApiError({ code: 'timeout' })),
    };
  });
  request.mockImplementationOnce(async (body) => {
    const response = await handleRequest(body);
    await delivery;
    return response;
  });
  return deferredResponse;
}

export async function answerToday({ store }, { ordered }) {
  store.getState().answerCheckIn({ date: store.getState().today, ordered });
  await flushPromises();
}

export async function advanceClock({ services }, duration) {
  services.clock.advanceClock(duration);
  await flushPromises();
}

export async function setOnline({ services }, isOnline) {
  services.network.setOnline(isOnline);
  await flushPromises();
}
