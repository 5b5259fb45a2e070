interface ImportMetaEnv {
  /** The server address that the pairing form starts with. */
  readonly WXT_SERVER_URL?: string;
}
