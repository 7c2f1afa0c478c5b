import { Encoder } from 'cbor-x';

import { AbortError } from '../../../src/domain/ports/abort-error';
import { StorageFullError } from '../../../src/domain/ports/file-store';
import { AssetNotFoundError } from '../../../src/domain/ports/media-library';

/** birpc puts a rejection in the member `e`. */
interface Message {
  e?: Pick<Error, 'name' | 'message'>;
}

const ERROR_CLASSES: Record<string, new (message: string) => Error> = {
  AbortError,
  AssetNotFoundError,
  RangeError,
  StorageFullError,
};

// CBOR carries bytes and `undefined`, which JSON does not.
const encoder = new Encoder({ copyBuffers: true });

/** The birpc options that both ends share. A rejection keeps the error class of its port. */
export const MESSAGE_CODEC = {
  /** A transfer can take any time, so calls have no timeout. */
  timeout: -1,

  serialize: (message: Message): Uint8Array =>
    encoder.encode({
      ...message,
      e: message.e && { name: message.e.name, message: message.e.message },
    }),

  deserialize: (bytes: ArrayBuffer): Message => {
    const message = encoder.decode(new Uint8Array(bytes)) as Message;
    if (!message.e) return message;
    const ErrorClass = ERROR_CLASSES[message.e.name] ?? Error;
    return { ...message, e: new ErrorClass(message.e.message) };
  },
};
