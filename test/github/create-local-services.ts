import { TimeSlicer } from '../../src/github/git/time-slicer';
import { NodeCryptography } from '../../tools/node/node-cryptography';
import { FakeClock } from '../fakes/fake-clock';
import { MemoryFileStore } from '../fakes/memory-file-store';

export function createLocalServices() {
  const clock = new FakeClock();
  return { clock, fileStore: new MemoryFileStore(), cryptography: new NodeCryptography() };
}

export function createTimeSlicer(): TimeSlicer {
  return new TimeSlicer(new FakeClock());
}
