// A backup can be 10 MB, which a slow connection does not transfer within the default timeout.
const BACKUP_TIMEOUT_MS = 120_000;

/** The backend's sign-in, group and backup routes. docs/api.md describes the bodies. */
export function createAccountApi({ http }) {
  const { buildUrl, registerSessionHandlers, sendRequest, sendWithToken } = http;

  return {
    registerSessionHandlers,
    deletionPageUrl: buildUrl('/delete-account'),

    requestCode: (email) => sendRequest('POST', '/auth/codes', { json: { email } }),
    createSession: (email, code) => sendRequest('POST', '/auth/sessions', { json: { email, code } }),
    updateMember: (member) => sendRequest('PUT', '/me', { json: member }),

    listGroups: () => sendRequest('GET', '/groups'),
    fetchGroup: (groupId) => sendRequest('GET', `/groups/${groupId}`),
    createGroup: (name) => sendRequest('POST', '/groups', { json: { name } }),
    joinGroup: (code) => sendRequest('POST', '/groups/join', { json: { code } }),
    leaveGroup: (groupId) => sendRequest('DELETE', `/groups/${groupId}/membership`),

    uploadBackup: (upload) => sendRequest('PUT', '/backup', { json: upload, timeoutMs: BACKUP_TIMEOUT_MS }),
    fetchBackup: () => sendRequest('GET', '/backup', { timeoutMs: BACKUP_TIMEOUT_MS }),
    deleteBackup: () => sendRequest('DELETE', '/backup'),

    // These two run after the device has signed out, so they take the token.
    deleteSession: (token) => sendWithToken(token, 'DELETE', '/auth/sessions/current'),
    async deleteAccount(token) {
      await sendWithToken(token, 'DELETE', '/backup');
      await sendWithToken(token, 'DELETE', '/me');
    },
  };
}
