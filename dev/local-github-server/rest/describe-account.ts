import type { RepositoryRecord, User } from '../state/state-file';

/** The last path segment of each `*_url` member that the schemas require and the app ignores. */
const USER_LINKS =
  'avatar events followers following gists organizations received_events repos starred subscriptions';
const REPOSITORY_LINKS =
  'archive assignees blobs branches collaborators comments commits compare contents contributors ' +
  'deployments downloads events forks git git_commits git_refs git_tags hooks issue_comment ' +
  'issue_events issues keys labels languages merges milestones notifications pulls releases ssh ' +
  'stargazers statuses subscribers subscription svn tags teams trees';

/** GitHub's timestamps have no fraction of a second. */
export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString().replace(/\.\d+Z$/, 'Z');
}

export function getRepositoryUrls(
  origin: string,
  { owner, name }: RepositoryRecord,
): { apiUrl: string; webUrl: string } {
  return {
    apiUrl: `${origin}/repos/${owner.login}/${name}`,
    webUrl: `${origin}/${owner.login}/${name}`,
  };
}

export function describeUser(origin: string, user: User): object {
  const url = `${origin}/users/${user.login}`;
  return {
    ...createLinks(url, USER_LINKS),
    id: user.id,
    node_id: `U_${user.id}`,
    login: user.login,
    type: 'User',
    site_admin: false,
    gravatar_id: '',
    url,
    html_url: `${origin}/${user.login}`,
  };
}

export function describeProfile(origin: string, user: User): object {
  return {
    ...describeUser(origin, user),
    name: null,
    email: null,
    bio: null,
    blog: '',
    company: null,
    location: null,
    hireable: null,
    followers: 0,
    following: 0,
    public_gists: 0,
    public_repos: 0,
    created_at: formatTimestamp(0),
    updated_at: formatTimestamp(0),
  };
}

export function describeRepository(origin: string, repository: RepositoryRecord): object {
  const { apiUrl, webUrl } = getRepositoryUrls(origin, repository);
  const createdAt = formatTimestamp(repository.createdAtMs);
  return {
    ...createLinks(apiUrl, REPOSITORY_LINKS),
    id: repository.id,
    node_id: `R_${repository.id}`,
    name: repository.name,
    full_name: `${repository.owner.login}/${repository.name}`,
    owner: describeUser(origin, repository.owner),
    description: repository.description,
    private: repository.isPrivate,
    visibility: repository.isPrivate ? 'private' : 'public',
    archived: repository.isArchived,
    default_branch: repository.defaultBranch,
    permissions: { admin: true, push: true, pull: true },
    url: apiUrl,
    html_url: webUrl,
    clone_url: `${webUrl}.git`,
    created_at: createdAt,
    updated_at: createdAt,
    pushed_at: createdAt,
    disabled: false,
    fork: false,
    has_discussions: false,
    has_issues: false,
    has_pages: false,
    has_projects: false,
    has_wiki: false,
    homepage: null,
    language: null,
    license: null,
    mirror_url: null,
    size: 0,
    forks: 0,
    forks_count: 0,
    network_count: 0,
    open_issues: 0,
    open_issues_count: 0,
    stargazers_count: 0,
    subscribers_count: 0,
    watchers: 0,
    watchers_count: 0,
  };
}

function createLinks(baseUrl: string, names: string): Record<string, string> {
  return Object.fromEntries(names.split(' ').map((name) => [`${name}_url`, `${baseUrl}/${name}`]));
}
