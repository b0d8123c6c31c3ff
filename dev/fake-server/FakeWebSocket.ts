/** A socket that never connects by itself. */
export class FakeWebSocket {
  close(): void {}
}
