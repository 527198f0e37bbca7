import { FakeAuth } from './fake-auth';
import { FakeMedia } from './fake-media';
import { createErrorResponse } from './fake-route';
import { FakeShares } from './fake-shares';
import { FakeSync } from './fake-sync';
import { FakeUsers } from './fake-users';

/** An in-memory stand-in for the API. Tests hand `sendRequest` to the real API client. */
export class FakeServer {
  readonly users = new FakeUsers();
  readonly auth = new FakeAuth(this.users);
  readonly sync = new FakeSync(this.users);
  readonly media = new FakeMedia(this.users);
  readonly shares = new FakeShares(this.users, this.sync);

  /** While false, every request fails as it does without a network. */
  isReachable = true;

  private readonly routes = [this.auth, this.sync, this.media, this.shares].flatMap((service) => service.routes);

  readonly sendRequest = async (request: Request): Promise<Response> => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const { pathname } = new URL(request.url);
    for (const { method, path, handleRequest } of this.routes) {
      const match = method === request.method ? path.exec(pathname) : null;
      if (!match) continue;
      try {
        return await handleRequest(request, match.slice(1));
      } catch (thrown) {
        if (thrown instanceof Response) return thrown;
        throw thrown;
      }
    }
    return createErrorResponse(404, { reason: 'not_found' });
  };
}
