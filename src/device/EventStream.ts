export interface EventStreamOptions {
  url: string;
  headers: Record<string, string>;
  onOpen: () => void;
  /** Receives the `data` field of each unnamed event. */
  onMessage: (data: string) => void;
  /** Called once when the stream ends or fails; `status` is 0 without a response. */
  onClose: (status: number) => void;
}

/** Server-Sent Events. A stream never reconnects by itself. */
export interface EventStream {
  /** Returns a function that closes the stream without calling `onClose`. */
  openStream(options: EventStreamOptions): () => void;
}
