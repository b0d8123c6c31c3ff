import type { RealtimeMessage } from '@/api/schema';

/** A socket that never connects by itself. The `emit` methods act as the server. */
export class FakeWebSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly sentMessages: unknown[] = [];
  isClosed = false;

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(): void {
    this.isClosed = true;
  }

  emitOpen(): void {
    this.onopen?.();
  }

  emitMessage(message: RealtimeMessage): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  emitClose(code: number): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
