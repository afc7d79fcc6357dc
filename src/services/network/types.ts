/** Online means that there is a link. A boat's Wi-Fi may lead nowhere, so a request can still fail. */
export type Network = {
  isOnline(): Promise<boolean>;
  /** Calls back when the link comes or goes. Returns a function that stops listening. */
  onChange(listener: (online: boolean) => void): () => void;
};
