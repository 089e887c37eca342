const listeners = new Set();
let isConnected = true;

export default {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
  setConnected(value) {
    isConnected = value;
    listeners.forEach(listener => listener({ isConnected }));
  },
};
