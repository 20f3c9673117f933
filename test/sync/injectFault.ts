import type {IncomingMessage, ServerResponse} from 'node:http';

export type Fault =
  | {kind: 'none'}
  | {kind: 'delay'; delayMs: number}
  /** Closes the connection before the server sees the request. */
  | {kind: 'dropRequest'}
  /** Closes the connection after the server has carried out the request. */
  | {kind: 'dropResponse'}
  | {kind: 'refuse'; statusCode: number};

/** HTTP middleware that applies `fault` to a request. */
export function injectFault(
  fault: Fault,
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  switch (fault.kind) {
    case 'none':
      next();
      break;
    case 'delay':
      setTimeout(next, fault.delayMs);
      break;
    case 'dropRequest':
      request.socket.destroy();
      break;
    case 'dropResponse':
      response.write = () => true;
      response.end = () => response.destroy();
      next();
      break;
    case 'refuse':
      response
        .writeHead(fault.statusCode, {'content-type': 'application/json'})
        .end(
          JSON.stringify({
            code: 'injected_fault',
            message: 'The fault injector refused the request',
          }),
        );
      break;
  }
}
