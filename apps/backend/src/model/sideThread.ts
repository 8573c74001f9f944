/** A `POST /feed` with its body still unparsed. */
export type SideRequest = { headers: Record<string, string>; payload: string };

export type SideAnswer = { statusCode: number; payload: string };

/** A second thread with its own database connections. To this instance it is like any other instance. */
export type SideThread = {
  feed: (request: SideRequest) => Promise<SideAnswer>;
  stop: () => Promise<void>;
};
