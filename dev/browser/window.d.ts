interface Window {
  /** For the journeys, which read back what the app shared. */
  readSharedFile: (shareId: string) => Promise<Uint8Array>;
}
