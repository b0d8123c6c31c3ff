import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import createClient, { type Client } from 'openapi-fetch';

import type { paths, Role, Session } from '@/api/schema';

import { SERVER_EXECUTABLE } from './build';

/** A signed-in account, with a client that arranges a test through the real API and throws on a refusal. */
export interface Account extends Pick<Session, 'token' | 'user'> {
  api: Client<paths>;
}

interface AccountOptions {
  email?: string;
  displayName?: string;
  birthDate?: string;
  balanceCents?: number;
  coinBalance?: number;
}

/** Returns the parameters of an operation that takes an Idempotency-Key. */
export const createIdempotencyHeader = () => ({ 'Idempotency-Key': randomUUID() });

/** The real server behind its dev entry, on a database of its own. */
export class DevServer {
  private constructor(
    readonly url: string,
    private readonly childProcess: ChildProcess,
  ) {}

  static async start(isSeeded: boolean): Promise<DevServer> {
    const flags = ['-temporary', '-host', '127.0.0.1', ...(isSeeded ? [] : ['-empty'])];
    const childProcess = spawn(SERVER_EXECUTABLE, flags, {
      cwd: 'server',
      env: { ...process.env, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    for await (const line of createInterface(childProcess.stdout)) {
      const url = /listening on (\S+)/.exec(line)?.[1];
      if (url) {
        childProcess.stdout.resume();
        return new DevServer(url, childProcess);
      }
    }
    throw new Error('the dev server ended before it was listening');
  }

  async stop(): Promise<void> {
    if (this.childProcess.kill()) await once(this.childProcess, 'exit');
  }

  async createAccount(role: Role, options: AccountOptions = {}): Promise<Account> {
    const defaults = {
      email: `${role}-${randomUUID().slice(0, 8)}@example.com`,
      displayName: 'Mara Lindqvist',
      birthDate: '1999-03-14',
    };
    return this.toAccount(
      await this.send<Session>('POST', '/dev/users', { ...defaults, ...options, role }),
    );
  }

  /** Signs in by the real code exchange, as one of the seeded test logins does. */
  async signIn(email: string): Promise<Account> {
    await this.send('POST', '/auth/request-code', { email });
    return this.toAccount(
      await this.send<Session>('POST', '/auth/verify', {
        email,
        otpCode: await this.readOtpCode(email),
      }),
    );
  }

  listMail(email: string): Promise<{ subject: string; body: string; otpCode: string }[]> {
    return this.send('GET', `/dev/mailbox?email=${encodeURIComponent(email)}`);
  }

  async readOtpCode(email: string): Promise<string> {
    return (await this.listMail(email)).findLast((message) => message.otpCode)?.otpCode ?? '';
  }

  /** Moves the server's clock forward and runs its jobs. Phones follow with their next response. */
  async advanceClock(advanceSeconds: number): Promise<void> {
    await this.send('POST', '/dev/clock', { advanceSeconds });
  }

  async runJobs(): Promise<void> {
    await this.send('POST', '/dev/jobs');
  }

  private toAccount({ token, user }: Session): Account {
    return {
      token,
      user,
      api: createClient<paths>({
        baseUrl: this.url,
        headers: { Authorization: `Bearer ${token}` },
        fetch: fetchOrThrow,
      }),
    };
  }

  private async send<Body>(method: string, path: string, body?: object): Promise<Body> {
    const request = new Request(this.url + path, {
      method,
      body: JSON.stringify(body),
      headers: { 'Content-Type': 'application/json' },
    });
    return JSON.parse((await (await fetchOrThrow(request)).text()) || 'null');
  }
}

async function fetchOrThrow(request: Request): Promise<Response> {
  const response = await fetch(request);
  if (!response.ok)
    throw new Error(
      `${request.method} ${request.url}: ${response.status} ${await response.text()}`,
    );
  return response;
}
