/** Where the parts behind the app are. */
export interface Backend {
  serverUrl: string;
  inboxUrl: string;
  databaseUrl: string;
  /** Holds the server's secret, uploaded photos and received mail. */
  dataFolder: string;
}
