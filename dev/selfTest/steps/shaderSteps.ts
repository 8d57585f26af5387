import { MAX_INTENSITY, type EffectSettings, type GlowId } from '@/domain/effects';
import type { Particle, TrackingSnapshot } from '@/domain/trackingSnapshot';
import { withRenderSession } from '@/export/captureSource';
import { GLOWS } from '@/rendering/glows';
import { LOOKS } from '@/rendering/looks';
import type { Services } from '@/services/Services';

import {
  createRequest,
  NO_EFFECT,
  renderPicture,
  SESSION_OPTIONS,
  withFixturePhoto,
} from '../pictures';
import references from '../references.json';
import { checkNear, type SelfTestStep } from '../selfTestStep';
import {
  computeSignature,
  computeSignatureError,
  MAX_SIGNATURE_ERROR,
  type Signature,
} from '../signature';

interface ShaderCase {
  name: string;
  effect?: Partial<EffectSettings>;
  hasWatermark?: boolean;
}

const OUTPUT_SIZE = { width: 192, height: 256 };
const PARTICLES_PER_SIDE = 5;

const SHADER_CASES: ShaderCase[] = [
  ...LOOKS.map(({ id }) => ({
    name: `look/${id}`,
    effect: { lookId: id, intensity: MAX_INTENSITY },
  })),
  ...GLOWS.map(({ id }) => ({ name: `glow/${id}`, effect: { glowId: id } })),
  {
    name: 'background-only',
    effect: { lookId: 'chrome', intensity: MAX_INTENSITY, backgroundOnly: true },
  },
  { name: 'watermark', hasWatermark: true },
];

function createGridParticle(index: number): Particle {
  const x = ((index % PARTICLES_PER_SIDE) + 0.5) / PARTICLES_PER_SIDE;
  const y = (Math.floor(index / PARTICLES_PER_SIDE) + 0.5) / PARTICLES_PER_SIDE;
  return {
    x,
    y,
    previousX: x,
    previousY: y,
    previousOpacity: 1,
    opacity: 1,
    age: 0.5,
    lifetimeMs: 1000,
    randomSeed: index,
    edgeAngleRadians: index,
    color: [1, x, y],
    template: [],
  };
}

/** Spawning has thresholds, so GPUs that differ by one level would spawn different particles. */
function createGridSnapshot(glowId: GlowId): TrackingSnapshot {
  const particles = Array.from({ length: PARTICLES_PER_SIDE ** 2 }, (_, index) =>
    createGridParticle(index),
  );
  const particleField = { glowId, timeMs: SESSION_OPTIONS.startTimeMs, particles };
  return { exposureGain: 1, personPresence: null, particleField };
}

function measureSignature(services: Services, shaderCase: ShaderCase): Promise<Signature> {
  const { hasWatermark = false } = shaderCase;
  const effect = { ...NO_EFFECT, ...shaderCase.effect };
  const trackingSnapshot = effect.glowId && createGridSnapshot(effect.glowId);
  return withFixturePhoto(services, 'portrait', (frame) =>
    withRenderSession(services, { ...SESSION_OPTIONS, trackingSnapshot }, async (session) => {
      const source = await renderPicture(session, createRequest(frame), OUTPUT_SIZE);
      const request = createRequest(frame, { effect, hasWatermark });
      return computeSignature(await renderPicture(session, request, OUTPUT_SIZE), source);
    }),
  );
}

export function listShaderSteps(
  services: Services,
  onSignature: (name: string, signature: Signature) => void,
): SelfTestStep[] {
  return SHADER_CASES.map((shaderCase) => ({
    name: shaderCase.name,
    async run() {
      const signature = await measureSignature(services, shaderCase);
      onSignature(shaderCase.name, signature);
      const reference = (references as Partial<Record<string, Signature>>)[shaderCase.name];
      if (!reference) throw new Error('The reference is missing: run npm run generate:references');
      return checkNear(
        'error',
        computeSignatureError(signature, reference),
        0,
        MAX_SIGNATURE_ERROR,
      );
    },
  }));
}
