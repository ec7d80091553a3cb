const GATEWAY_TIMEOUT_MS = 5000;

/** Rejects when `gatewayRequest` is still pending after the timeout. */
export function applyGatewayTimeout(gatewayRequest: Promise<void>): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`the push gateway did not respond within ${GATEWAY_TIMEOUT_MS} ms`)),
      GATEWAY_TIMEOUT_MS,
    );
  });
  return Promise.race([gatewayRequest, timeout]).finally(() => clearTimeout(timer));
}
