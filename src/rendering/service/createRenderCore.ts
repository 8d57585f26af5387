import type { Unsubscribe } from '@/domain/emitter';
import type { InferenceService } from '@/services/InferenceService';
import type { RenderOutput, RenderService } from '@/services/RenderService';

import { createLivePreview, type PreviewEvents } from './createLivePreview';
import type { OutputState } from './createOutputState';
import { createRenderSession, type SessionController } from './createRenderSession';
import {
  PREVIEW_STREAM_ID,
  type ExecuteCommand,
  type ViewDescription,
} from '../engine/engineTypes';

export interface RenderCore extends PreviewEvents {
  service: RenderService;
  /** Renders `output` to a view until the result is called. `view.viewId` must be unique. */
  attachView(output: RenderOutput, view: ViewDescription): Unsubscribe;
  /** Makes open sessions upload their frames again, after `RenderEngine.releaseResources`. */
  restoreSessions(): void;
}

/** Creates the asynchronous half of `RenderService`, which drives an engine through `executeCommand`. */
export function createRenderCore(
  executeCommand: ExecuteCommand,
  inference: InferenceService,
): RenderCore {
  const livePreview = createLivePreview(executeCommand, inference);
  const openSessions = new Set<SessionController>();
  const controllers = new WeakMap<RenderOutput, Pick<OutputState, 'attachView'>>();
  controllers.set(livePreview.preview, livePreview);
  let lastStreamId = PREVIEW_STREAM_ID;

  return {
    ...livePreview.events,
    service: {
      preview: livePreview.preview,
      openSession(options) {
        const onClose = () => void openSessions.delete(controller);
        const controller: SessionController = createRenderSession(
          { executeCommand, inference, streamId: ++lastStreamId, onClose },
          options,
        );
        openSessions.add(controller);
        controllers.set(controller.session, controller);
        return controller.session;
      },
    },
    attachView(output, view) {
      const controller = controllers.get(output);
      if (!controller) throw new Error('output must be the preview or a session of this service');
      return controller.attachView(view);
    },
    restoreSessions() {
      for (const controller of openSessions) controller.restoreFrame();
    },
  };
}
