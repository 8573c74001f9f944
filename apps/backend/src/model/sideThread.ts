/** A POST from a gym's server with its body still unparsed, or one run of the named duty. */
export type SideRequest =
  { url: string; headers: Record<string, string>; payload: string } | { duty: string };

/** As in HTTP. For a duty only the status counts. */
export type SideAnswer = { statusCode: number; payload: string };

/** A second thread with its own database connections. To this instance it is like any other instance. */
export type SideThread = {
  run: (request: SideRequest) => Promise<SideAnswer>;
  stop: () => Promise<void>;
};
