import express from 'express';
import * as v from 'valibot';

import type { SimulatedPhone } from '../phone/simulated-phone';

export const FRAME_PATH = '/phone';

const controlsSchema = v.object({
  connectionType: v.picklist(['wifi', 'cellular', 'offline']),
  permission: v.picklist(['granted', 'limited', 'denied', 'undetermined']),
  uplink: v.picklist(['unlimited', 'slow']),
});

const SLOW_BYTES_PER_SECOND = 250_000;

/** Serves a page that shows the app at a phone's size, beside controls for the simulated phone. */
export function createFrameRouter(phone: SimulatedPhone): express.Router {
  const { networkMonitor, mediaLibrary, server } = phone;
  return express
    .Router()
    .get(FRAME_PATH, (_request, response) => response.sendFile('frame.html', { root: __dirname }))
    .get(`${FRAME_PATH}/controls`, async (_request, response) => {
      response.json({
        connectionType: await networkMonitor.getConnectionType(),
        permission: await mediaLibrary.getPermission(),
        uplink: server.traffic.uplink.bytesPerSecond === Infinity ? 'unlimited' : 'slow',
      } satisfies v.InferOutput<typeof controlsSchema>);
    })
    .put(`${FRAME_PATH}/controls`, express.json(), (request, response) => {
      const { connectionType, permission, uplink } = v.parse(controlsSchema, request.body);
      networkMonitor.setConnectionType(connectionType);
      mediaLibrary.setPermission(permission);
      server.traffic.uplink.bytesPerSecond = uplink === 'slow' ? SLOW_BYTES_PER_SECOND : Infinity;
      response.sendStatus(204);
    })
    .delete(`${FRAME_PATH}/tokens`, (_request, response) => {
      server.authorization.revokeTokens();
      response.sendStatus(204);
    });
}
