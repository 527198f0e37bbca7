import { createEmptyResponse, createErrorResponse, type FakeRoute } from './fake-route';
import type { FakeUsers } from './fake-users';

const MEDIA_PATH = /^\/media\/([^/]+)$/;
const MEGABYTE = 1024 * 1024;

/** Holds the files of `/media`. */
export class FakeMedia {
  readonly filesByKey = new Map<string, { ownerId: string; contentType: string; bytes: ArrayBuffer }>();

  /** While true, every request fails with `service_down`. */
  isDown = false;
  /** While true, every upload fails with `quota_exceeded`. */
  isQuotaExhausted = false;

  readonly routes: FakeRoute[] = [
    { method: 'PUT', path: MEDIA_PATH, handleRequest: (request, [key]) => this.storeFile(request, key) },
    { method: 'GET', path: MEDIA_PATH, handleRequest: (request, [key]) => this.sendFile(request, key) },
  ];

  constructor(private readonly users: FakeUsers) {}

  private requireOwnerId(request: Request): string {
    if (this.isDown) throw createErrorResponse(503, { reason: 'service_down' });
    return this.users.requireUser(request).id;
  }

  private async storeFile(request: Request, key: string): Promise<Response> {
    const ownerId = this.requireOwnerId(request);
    const bytes = await request.arrayBuffer();
    const maxBytes = (new URL(request.url).searchParams.get('purpose') === 'logo' ? 2 : 10) * MEGABYTE;
    if (bytes.byteLength > maxBytes) return createErrorResponse(413, { reason: 'payload_too_large' });
    if (this.isQuotaExhausted) return createErrorResponse(507, { reason: 'quota_exceeded' });
    this.filesByKey.set(key, { ownerId, contentType: request.headers.get('Content-Type') ?? '', bytes });
    return createEmptyResponse();
  }

  private sendFile(request: Request, key: string): Response {
    const file = this.filesByKey.get(key);
    if (file?.ownerId !== this.requireOwnerId(request)) return createErrorResponse(404, { reason: 'not_found' });
    return new Response(file.bytes, { headers: { 'Content-Type': file.contentType } });
  }
}
