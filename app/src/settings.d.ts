/** The bundler writes these settings into the phone app, so none of them may be a secret. */
declare const process: {
  env: {
    EXPO_PUBLIC_SERVER_URL?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
  };
};
