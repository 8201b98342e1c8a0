export function selectImageRequests(state, kind) {
  return state.imageRequests.filter((request) => request.kind === kind);
}

/** @returns {'offline'|'provider'|'busy'|null} Why no queued image is being sent. */
export function selectWaitReason({ isOnline, reader, acceptedProviderName, isReaderBusy }) {
  if (!isOnline) return 'offline';
  if (reader?.provider_name && reader.provider_name !== acceptedProviderName) return 'provider';
  return isReaderBusy ? 'busy' : null;
}
