const FIRST_PORT = Number(process.env.FAULTS_FIRST_PORT ?? 4420);

/** Fixed, because a restarted process must return to its address. */
export const PORTS = {
  postgres: FIRST_PORT,
  firstServer: FIRST_PORT + 1,
  secondServer: FIRST_PORT + 2,
  smsGateway: FIRST_PORT + 3,
  s3: FIRST_PORT + 4,
  /** The first of the seven ports that SeaweedFS uses between its components. */
  seaweedInternal: FIRST_PORT + 5,
};
