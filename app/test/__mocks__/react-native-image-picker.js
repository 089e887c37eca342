// The user cancels, unless a test has said what they pick.
export const launchImageLibrary = jest.fn(async () => ({ didCancel: true }));
export const launchCamera = jest.fn(async () => ({ didCancel: true }));
