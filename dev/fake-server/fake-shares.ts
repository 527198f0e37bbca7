import type { ApiSchemas } from '@/data/api/api-error';

import { createEmptyResponse, createErrorResponse, type FakeRoute } from './fake-route';
import type { FakeSync } from './fake-sync';
import type { FakeUsers } from './fake-users';

type User = ApiSchemas['User'];
type ShareRequest = ApiSchemas['ShareRequest'];

interface StoredShare extends ShareRequest {
  owner: User;
  createdAt: string;
  /** Addresses of the accounts that have the share in their Library. */
  libraryEmails: Set<string>;
}

const WEB_APP_URL = 'https://picot.test';

/** Holds shares and the Library. */
export class FakeShares {
  /** The active shares, newest first. */
  shares: StoredShare[] = [];

  readonly routes: FakeRoute[] = [
    { method: 'POST', path: /^\/shares$/, handleRequest: (request) => this.handleCreate(request) },
    { method: 'GET', path: /^\/shares$/, handleRequest: (request) => this.handleList(request) },
    { method: 'DELETE', path: /^\/shares\/([^/]+)$/, handleRequest: (request, [id]) => this.handleRevoke(request, id) },
    {
      method: 'GET',
      path: /^\/shares\/code\/(.+)$/,
      handleRequest: (request, [code]) => this.handleLookup(request, code),
    },
    { method: 'GET', path: /^\/library$/, handleRequest: (request) => this.handleLibraryList(request) },
    { method: 'PUT', path: /^\/library\/(.+)$/, handleRequest: (request, [id]) => this.handleLibraryAdd(request, id) },
    {
      method: 'DELETE',
      path: /^\/library\/(.+)$/,
      handleRequest: (request, [id]) => this.handleLibraryRemove(request, id),
    },
  ];

  constructor(
    private readonly users: FakeUsers,
    private readonly sync: FakeSync,
  ) {
    sync.subscribeToChanges((_userId, { entity, entityId, deletedAt }) => {
      if (entity === 'pattern' && deletedAt) this.shares = this.shares.filter((share) => share.patternId !== entityId);
    });
  }

  createShare(owner: User, request: ShareRequest): ApiSchemas['Share'] {
    this.requirePattern(owner, request.patternId);
    if (this.shares.some(({ code }) => code === request.code)) {
      throw createErrorResponse(409, { reason: 'code_taken', field: 'code' });
    }
    const libraryEmails = new Set(request.recipientEmail ? [request.recipientEmail] : []);
    libraryEmails.delete(owner.email);
    const share = { ...request, owner, createdAt: new Date().toISOString(), libraryEmails };
    this.shares.unshift(share);
    return this.serializeShare(share);
  }

  revokeShare(id: string): void {
    this.shares = this.shares.filter((share) => share.id !== id);
  }

  private requirePattern(
    owner: User,
    patternId: string,
  ): Pick<ApiSchemas['SharedPattern'], 'version' | 'updatedAt' | 'pattern'> {
    const record = this.sync.findRecord(owner.id, 'pattern', patternId);
    if (!record?.payload || record.deletedAt)
      throw createErrorResponse(404, { reason: 'not_found', field: 'patternId' });
    return {
      version: record.version,
      updatedAt: record.updatedAt,
      pattern: { ...record.payload, referenceImageKey: null },
    };
  }

  private requireShare(isMatch: (share: StoredShare) => boolean): StoredShare {
    const share = this.shares.find(isMatch);
    if (!share) throw createErrorResponse(404, { reason: 'share_unavailable' });
    return share;
  }

  private serializeShare({
    id,
    owner,
    patternId,
    kind,
    code,
    recipientEmail = null,
    createdAt,
  }: StoredShare): ApiSchemas['Share'] {
    const patternName = this.requirePattern(owner, patternId).pattern.name;
    return { id, patternId, patternName, kind, code, url: `${WEB_APP_URL}/s/${code}`, recipientEmail, createdAt };
  }

  private serializeSharedPattern(share: StoredShare, caller: User | undefined): ApiSchemas['SharedPattern'] {
    const { id, owner, patternId, kind, code, recipientEmail } = share;
    return {
      shareId: id,
      kind,
      code,
      patternId,
      hasWatermark: owner.plan !== 'premium',
      senderEmail: caller && caller.email === recipientEmail ? owner.email : null,
      isOwner: caller?.id === owner.id,
      ...this.requirePattern(owner, patternId),
    };
  }

  private async handleCreate(request: Request): Promise<Response> {
    return Response.json(this.createShare(this.users.requireUser(request), await request.json()), { status: 201 });
  }

  private handleList(request: Request): Response {
    const { id } = this.users.requireUser(request);
    return Response.json(this.shares.filter(({ owner }) => owner.id === id).map((share) => this.serializeShare(share)));
  }

  private handleRevoke(request: Request, id: string): Response {
    const user = this.users.requireUser(request);
    if (this.shares.some((share) => share.id === id && share.owner.id !== user.id)) {
      return createErrorResponse(404, { reason: 'not_found' });
    }
    this.revokeShare(id);
    return createEmptyResponse();
  }

  private handleLookup(request: Request, code: string): Response {
    const share = this.requireShare((candidate) => candidate.code === code);
    return Response.json(this.serializeSharedPattern(share, this.users.findUser(request)));
  }

  private handleLibraryList(request: Request): Response {
    const user = this.users.requireUser(request);
    const entries = this.shares
      .filter((share) => share.libraryEmails.has(user.email))
      .map((share): ApiSchemas['LibraryEntry'] => {
        const { pattern, isOwner, ...summary } = this.serializeSharedPattern(share, user);
        return { ...summary, patternName: pattern.name, addedAt: share.createdAt };
      });
    return Response.json(entries);
  }

  private async handleLibraryAdd(request: Request, id: string): Promise<Response> {
    const user = this.users.requireUser(request);
    const { code }: ApiSchemas['LibraryEntryRequest'] = await request.json();
    const share = this.requireShare((candidate) => candidate.id === id && candidate.code === code);
    if (share.owner.id !== user.id) share.libraryEmails.add(user.email);
    return createEmptyResponse();
  }

  private handleLibraryRemove(request: Request, id: string): Response {
    const { email } = this.users.requireUser(request);
    this.shares.find((share) => share.id === id)?.libraryEmails.delete(email);
    return createEmptyResponse();
  }
}
