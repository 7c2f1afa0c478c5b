import { parseArguments } from './parse-arguments';

const ARGUMENTS = ['--repository', 'octocat/photo-library', '--output-directory', 'photos'];

describe('parseArguments', () => {
  test('resolves the output directory from where npm was run', () => {
    const environment = { GITHUB_TOKEN: 'token', INIT_CWD: '/home/user' };

    expect(parseArguments(ARGUMENTS, environment)).toEqual({
      ownerLogin: 'octocat',
      repositoryName: 'photo-library',
      outputDirectory: '/home/user/photos',
      accessToken: 'token',
    });
  });

  test.each([
    [['--output-directory', 'photos'], '--repository must have the form OWNER/NAME'],
    [['--repository', 'photo-library'], '--repository must have the form OWNER/NAME'],
    [['--repository', 'octocat/..'], '--repository must have the form OWNER/NAME'],
    [['--repository', 'octocat/photo-library'], '--output-directory is required'],
    [['--output', 'photos'], "Unknown option '--output'"],
    [ARGUMENTS, 'GITHUB_TOKEN must hold a token'],
  ])('rejects %j with %j', (args, expectedMessage) => {
    expect(() => parseArguments(args, {})).toThrow(expectedMessage);
  });
});
