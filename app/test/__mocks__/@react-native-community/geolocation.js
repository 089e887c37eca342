const PERMISSION_DENIED = 1;

// Denied, unless a test gives `getCurrentPosition` another answer.
export default {
  setRNConfiguration() {},
  getCurrentPosition: jest.fn((_found, failed) => failed({ code: PERMISSION_DENIED })),
};
