const GATEWAY_TIMEOUT_MS = 5000;

/** The log omits an error's message, so its class names the cause. */
class GatewayTimeoutError extends Error {
  constructor() {
    super(`the push gateway did not respond within ${GATEWAY_TIMEOUT_MS} ms`);
  }
}

/** Rejects when `gatewayRequest` is still pending after the timeout. */
export function applyGatewayTimeout(gatewayRequest: Promise<void>): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new GatewayTimeoutError()), GATEWAY_TIMEOUT_MS);
  });
  return Promise.race([gatewayRequest, timeout]).finally(() => clearTimeout(timer));
}
