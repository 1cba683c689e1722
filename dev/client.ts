import { fillPath, type BodyInputOf, type Call, type ResponseOf } from '@/domain/call';

export interface Answer<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

/** A small HTTP client for the demo, the benchmarks and the tests. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
    readonly orgId?: string,
  ) {}

  /** Resolves whatever the status. Bytes and text are sent as they are; a body that is not JSON comes as a Buffer. */
  async send<Body = unknown>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Answer<Body>> {
    const isRaw = ArrayBuffer.isView(body) || typeof body === 'string';
    const response = await fetch(new URL(path, this.url), {
      method,
      body: isRaw ? (body as BodyInit) : JSON.stringify(body),
      headers: {
        'Content-Type': isRaw ? 'application/octet-stream' : 'application/json',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(this.orgId && { 'X-Org-Id': this.orgId }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: (isJson ? JSON.parse(bytes.toString()) : bytes) as Body,
    };
  }

  /** Throws unless the call succeeds. */
  async expectOk<Body = unknown>(method: string, path: string, body?: unknown): Promise<Body> {
    const answer = await this.send<Body>(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path} answered ${answer.status}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  get = <Body = unknown>(path: string): Promise<Body> => this.expectOk('GET', path);
  post = <Body = unknown>(path: string, body: unknown = {}): Promise<Body> => this.expectOk('POST', path, body);
  patch = <Body = unknown>(path: string, body: unknown): Promise<Body> => this.expectOk('PATCH', path, body);
  delete = (path: string): Promise<unknown> => this.expectOk('DELETE', path);

  call<C extends Call>(call: C, body?: BodyInputOf<C>, params?: Record<string, string>): Promise<ResponseOf<C>> {
    return this.expectOk(call.method, fillPath(call.path, params), body);
  }
}
