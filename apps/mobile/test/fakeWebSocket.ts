/** Replaces the global WebSocket with one that never connects by itself. Returns its instances. */
export function installFakeWebSocket() {
  const sockets = [];
  globalThis.WebSocket = class {
    send = jest.fn();
    close = jest.fn();

    constructor(url) {
      this.url = url;
      sockets.push(this);
    }

    receiveEvent(type, fields = {}) {
      this.onmessage({ data: JSON.stringify({ type, ...fields }) });
    }
  };
  return sockets;
}
