import { createDeviceServices } from './src/device/create-device-services';
import { GitHubCodeHost } from './src/github/github-code-host';
import { GITHUB_HOSTS } from './src/github/github-hosts';
import { registerApp } from './src/register-app';

const { httpTransport, ...deviceServices } = createDeviceServices();
const { clock, cryptography, fileStore } = deviceServices;

const codeHost = new GitHubCodeHost({
  clientId: process.env.EXPO_PUBLIC_GITHUB_CLIENT_ID,
  hosts: GITHUB_HOSTS,
  httpTransport,
  fileStore,
  cryptography,
  clock,
});

registerApp({ ...deviceServices, codeHost });
