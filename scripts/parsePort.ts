const MAX_PORT = 65535;

export function parsePort(text: string): number {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(`port is "${text}"; expected an integer from 1 to ${MAX_PORT}.`);
  }
  return port;
}
