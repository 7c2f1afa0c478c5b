import path from 'node:path';

import express from 'express';

import { AssetNotFoundError } from '../../src/domain/ports/media-library';
import type { SimulatedPhone } from '../phone/simulated-phone';
import { PHONE_PATHS } from './bridge/protocol';

/** Serves the URIs that the page's image and video views load. */
export function createPhoneRouter({ fileStore, mediaLibrary }: SimulatedPhone): express.Router {
  const router = express.Router();
  router.get(
    `${PHONE_PATHS.files}/*path`,
    createFileHandler((filePath) => fileStore.resolvePath(filePath)),
  );
  router.get(
    `${PHONE_PATHS.images}/*path`,
    createFileHandler((assetId) => mediaLibrary.resolveImagePath(assetId)),
  );
  router.get(
    `${PHONE_PATHS.videos}/*path`,
    createFileHandler((assetId) => mediaLibrary.resolveAssetPath(assetId)),
  );
  return router;
}

/** `resolvePath` must throw for a path that leaves its directory. */
function createFileHandler(
  resolvePath: (relativePath: string) => string | null,
): express.RequestHandler<{ path: string[] }> {
  return (request, response) => {
    try {
      const absolutePath = resolvePath(request.params.path.join('/'));
      if (absolutePath === null) throw new AssetNotFoundError('The video has no poster');
      const { dir, base } = path.parse(absolutePath);
      const headers = { 'cross-origin-resource-policy': 'same-origin' };
      response.sendFile(base, { root: dir, headers }, (error?: Error) => {
        if (error && !response.headersSent) response.sendStatus(404);
      });
    } catch (error) {
      if (!(error instanceof RangeError || error instanceof AssetNotFoundError)) throw error;
      response.sendStatus(404);
    }
  };
}
