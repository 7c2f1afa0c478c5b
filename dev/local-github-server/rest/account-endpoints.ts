import * as v from 'valibot';

import { createJsonReply, createValidationError, type Reply } from '../http/reply';
import { readJsonBody } from '../http/route';
import { createRepositoryEndpoint } from './create-repository-endpoint';
import { describeProfile, describeRepository } from './describe-account';
import type { RestCall, RestEndpoint } from './rest-gateway';

const newRepositorySchema = v.object({
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(100)),
  description: v.optional(v.string()),
  private: v.optional(v.boolean(), false),
  auto_init: v.optional(v.boolean(), false),
});

export const ACCOUNT_ENDPOINTS: RestEndpoint[] = [
  {
    method: 'GET',
    paths: ['/user'],
    handleCall: ({ context, user }) => createJsonReply(200, describeProfile(context.origin, user)),
  },
  { method: 'POST', paths: ['/user/repos'], handleCall: createRepository },
  createRepositoryEndpoint('GET', '', ({ context, repository }) =>
    createJsonReply(200, describeRepository(context.origin, repository)),
  ),
];

async function createRepository({ context, request, user }: RestCall): Promise<Reply> {
  const body = await readJsonBody(request, newRepositorySchema);
  const name = body.name.replace(/[^\w.-]+/g, '-');
  if (context.repositories.findByName(user.login, name)) {
    const message = 'name already exists on this account';
    throw createValidationError(
      { resource: 'Repository', code: 'custom', field: 'name', message },
      'Repository creation failed.',
    );
  }
  const repository = await context.repositories.create({
    owner: user,
    name,
    description: body.description,
    isPrivate: body.private,
    hasReadme: body.auto_init,
  });
  return createJsonReply(201, describeRepository(context.origin, repository));
}
