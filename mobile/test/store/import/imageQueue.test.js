import { ApiError } from '@/services/api/ApiError';
import { selectWaitReason } from '@/store/imageQueue/selectors';
import { createExtractResponse, createImageUris, mockExtractResults } from '../../support/importHelpers';
import { flushPromises, launchStore, restartStore } from '../../support/launchStore';

let app;
let readerApi;

beforeEach(async () => {
  app = await launchStore({ scenario: 'onboarded' });
  readerApi = app.services.readerApi;
  readerApi.extractOrders.mockResolvedValue(createExtractResponse());
});

function getState() {
  return app.store.getState();
}

async function enqueueScreenshots(imageCount) {
  getState().enqueueImages('screenshot', createImageUris(imageCount));
  await flushPromises();
}

async function setOnline(isOnline) {
  app.services.network.setOnline(isOnline);
  await flushPromises();
}

function listOutcomes() {
  return getState().imageRequests.map((request) => request.failure_code ?? request.status);
}

/** Leaves calls to `mockFunction` pending, and returns a function that resolves the oldest one. */
function deferCalls(mockFunction) {
  const resolvers = [];
  mockFunction.mockImplementation(() => new Promise((resolve) => resolvers.push(resolve)));
  return async function resolveOldestCall(value = createExtractResponse()) {
    resolvers.shift()(value);
    await flushPromises();
  };
}

function createBusyError(retryAfterSeconds) {
  return new ApiError({ code: 'reader_busy', status: 503, retryAfterSeconds });
}

describe('sending', () => {
  test('a fourth image is sent only when one of the first three finishes', async () => {
    const resolveOldestCall = deferCalls(readerApi.extractOrders);
    await enqueueScreenshots(5);
    expect(readerApi.extractOrders).toHaveBeenCalledTimes(3);

    await resolveOldestCall();

    expect(readerApi.extractOrders).toHaveBeenCalledTimes(4);
  });

  test('a request carries the currency, locale and local date of the device', async () => {
    await enqueueScreenshots(1);

    expect(readerApi.extractOrders).toHaveBeenCalledWith(
      expect.objectContaining({
        photoName: 'photo-1.jpg',
        currency: 'USD',
        locale: 'en-US',
        referenceDate: '2027-01-08',
      }),
    );
  });

  test('images queued offline are sent after a restart and a reconnection', async () => {
    await setOnline(false);
    await enqueueScreenshots(2);
    app = await restartStore(app);
    expect(readerApi.fetchReader).not.toHaveBeenCalled();

    await setOnline(true);

    expect(listOutcomes()).toEqual(['done', 'done']);
  });
});

describe('consent', () => {
  test('GET /reader is read once for each batch', async () => {
    await enqueueScreenshots(4);
    await enqueueScreenshots(4);

    expect(readerApi.fetchReader).toHaveBeenCalledTimes(2);
  });

  test('images wait until the named provider is accepted', async () => {
    readerApi.fetchReader.mockResolvedValue({ provider_name: 'Acme' });
    await enqueueScreenshots(1);
    expect(readerApi.extractOrders).not.toHaveBeenCalled();

    getState().acceptProvider('Acme');
    await flushPromises();

    expect(listOutcomes()).toEqual(['done']);
  });

  test('accepting one provider does not accept another', async () => {
    getState().acceptProvider('Acme');
    readerApi.fetchReader.mockResolvedValue({ provider_name: 'Globex' });

    await enqueueScreenshots(1);

    expect(selectWaitReason(getState())).toBe('provider');
  });

  test('an image queued with ai_allowed=false causes no network call', async () => {
    getState().updateProfile({ ai_allowed: false });

    await enqueueScreenshots(1);

    expect(readerApi.fetchReader).not.toHaveBeenCalled();
    expect(readerApi.extractOrders).not.toHaveBeenCalled();
  });

  test('withdrawing consent forgets the accepted provider', () => {
    getState().acceptProvider('Acme');

    getState().updateProfile({ ai_allowed: false });

    expect(getState().acceptedProviderName).toBeNull();
  });
});

describe.each([
  ['cancelling', () => getState().removeImageRequests(() => true)],
  ['withdrawing consent', () => getState().updateProfile({ ai_allowed: false })],
  ['deleting everything', () => getState().deleteEverything()],
])('%s', (_, interruptQueue) => {
  test('aborts the request in flight', async () => {
    deferCalls(readerApi.extractOrders);
    await enqueueScreenshots(1);

    await interruptQueue();

    expect(readerApi.extractOrders.mock.calls[0][0].signal.aborted).toBe(true);
  });

  test('leaves no request, draft or photo after a late response', async () => {
    const resolveOldestCall = deferCalls(readerApi.extractOrders);
    await enqueueScreenshots(5);

    await interruptQueue();
    await resolveOldestCall();

    expect(getState()).toMatchObject({ imageRequests: [], draftOrders: [] });
    expect(await app.services.photos.listPhotoNames()).toEqual([]);
  });

  test('deletes a photo that was still being stored', async () => {
    const { photos } = app.services;
    const resolveOldestCall = deferCalls(photos.savePhoto);
    await enqueueScreenshots(2);

    await interruptQueue();
    await resolveOldestCall(await photos.savePhotoFromBase64(''));

    expect(await photos.listPhotoNames()).toEqual([]);
  });
});

describe('failures', () => {
  test('retryImageRequests resends only the failed image', async () => {
    mockExtractResults(app.services, [[{}], new ApiError({ code: 'timeout' })]);
    await enqueueScreenshots(2);
    expect(listOutcomes()).toEqual(['done', 'timeout']);

    getState().retryImageRequests('screenshot');
    await flushPromises();

    const sentNames = readerApi.extractOrders.mock.calls.map(([{ photoName }]) => photoName);
    expect(sentNames).toEqual(['photo-1.jpg', 'photo-2.jpg', 'photo-2.jpg']);
  });

  test('a GET /reader failure fails every image and sends none', async () => {
    readerApi.fetchReader.mockRejectedValue(new ApiError({ code: 'unreachable' }));

    await enqueueScreenshots(2);

    expect(listOutcomes()).toEqual(['unreachable', 'unreachable']);
    expect(readerApi.extractOrders).not.toHaveBeenCalled();
  });

  test('a malformed response fails its request', async () => {
    mockExtractResults(app.services, [[{ date: 'yesterday' }]]);

    await enqueueScreenshots(1);

    expect(listOutcomes()).toEqual(['unknown']);
  });

  test('an image that cannot be stored does not stop the next one', async () => {
    app.services.photos.savePhoto.mockRejectedValueOnce(new Error('Cannot decode the image'));

    await enqueueScreenshots(2);

    expect(listOutcomes()).toEqual(['not_stored', 'done']);
  });

  test('an image that was not stored before a restart is reported', async () => {
    deferCalls(app.services.photos.savePhoto);
    await enqueueScreenshots(1);

    app = await restartStore(app);

    expect(listOutcomes()).toEqual(['not_stored']);
  });

  test('a request that failed just before the device went offline is queued again', async () => {
    mockExtractResults(app.services, [new ApiError({ code: 'unreachable' })]);
    await enqueueScreenshots(1);

    await setOnline(false);

    expect(listOutcomes()).toEqual(['queued']);
  });

  test('an image is resent after a 401', async () => {
    mockExtractResults(app.services, [new ApiError({ code: 'unauthorized', status: 401 })]);

    await enqueueScreenshots(1);
    await jest.advanceTimersByTimeAsync(1);

    expect(listOutcomes()).toEqual(['done']);
  });
});

describe('Retry-After', () => {
  test('nothing is sent until the longest delay has passed', async () => {
    await setOnline(false);
    mockExtractResults(app.services, [createBusyError(20), createBusyError(5)]);
    await enqueueScreenshots(2);
    await setOnline(true);

    await jest.advanceTimersByTimeAsync(19_999);
    expect(listOutcomes()).toEqual(['queued', 'queued']);
    await jest.advanceTimersByTimeAsync(1);
    expect(listOutcomes()).toEqual(['done', 'done']);
  });

  test('a request fails after five attempts', async () => {
    readerApi.extractOrders.mockRejectedValue(createBusyError(5));

    await enqueueScreenshots(1);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listOutcomes()).toEqual(['reader_busy']);
    expect(readerApi.extractOrders).toHaveBeenCalledTimes(5);
  });

  test('a delay over ten minutes fails the request at once', async () => {
    mockExtractResults(app.services, [createBusyError(601)]);

    await enqueueScreenshots(1);

    expect(listOutcomes()).toEqual(['reader_busy']);
  });
});
